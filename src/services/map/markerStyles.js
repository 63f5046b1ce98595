/* eslint-disable import/no-unresolved -- Metro resolves name.png to name@3x.png. */
import headingImage from '../../../assets/map/heading.png';
import darkLabelImage from '../../../assets/map/label-dark.png';
import lightLabelImage from '../../../assets/map/label-light.png';
import mutedLabelImage from '../../../assets/map/label-muted.png';
import dropoffPinImage from '../../../assets/map/pin-dropoff.png';
import mutedPinImage from '../../../assets/map/pin-muted.png';
import pickupPinImage from '../../../assets/map/pin-pickup.png';
import vanImage from '../../../assets/map/van.png';
import mirroredVanImage from '../../../assets/map/van-mirrored.png';
import staleVanImage from '../../../assets/map/van-stale.png';

// `stretchX` and `content` are in image pixels, so each SVG source is rendered only at @3x.
// A pin stretches on both sides of its stem, which keeps its width.
const PIN = {
  stretchX: [
    [54, 60],
    [72, 78],
  ],
  content: [51, 0, 81, 162],
};
const LABEL = { stretchX: [[30, 42]], content: [27, 0, 45, 78] };

export const MARKER_IMAGES = {
  'pin-pickup': { ...PIN, image: pickupPinImage },
  'pin-dropoff': { ...PIN, image: dropoffPinImage },
  'pin-muted': { ...PIN, image: mutedPinImage },
  'label-dark': { ...LABEL, image: darkLabelImage },
  'label-light': { ...LABEL, image: lightLabelImage },
  'label-muted': { ...LABEL, image: mutedLabelImage },
  heading: { image: headingImage },
  van: { image: vanImage },
  'van-mirrored': { image: mirroredVanImage },
  'van-stale': { image: staleVanImage },
};

// Mapbox draws text only in fonts that it hosts, and Onest is not among them.
export const MARKER_SYMBOL_STYLE = {
  textFont: ['literal', ['DIN Pro Bold', 'Arial Unicode MS Bold']],
  textSize: 14,
  textMaxWidth: 30,
  textAllowOverlap: true,
  iconAllowOverlap: true,
};
