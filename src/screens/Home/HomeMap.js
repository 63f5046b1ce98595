import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CenterPin from '../../components/CenterPin';
import CityMap from '../../components/CityMap';
import { createStopPins } from '../../components/stopPins';
import { getStops } from '../../domain/stops';
import { useConfig } from '../../hooks/useReferenceData';
import { formatDuration } from '../../i18n/format';

/**
 * Shows the route or, until there is one, a pickup pin that the customer sets by moving the map.
 * @param {{
 *   draft: import('../../stores/draftStore').Draft,
 *   quote: import('./useQuote').Quote,
 *   camera: object,
 *   padding: { top: number, bottom: number },
 *   onPinDrop: (center: { lat: number, lon: number, zoom: number }) => Promise<void>,
 * }} props
 */
export default function HomeMap({ draft, quote, camera, padding, onPinDrop }) {
  const { t } = useTranslation();
  const { arrivalPromiseMinutes } = useConfig();
  const [isPanning, setIsPanning] = useState(false);
  const route = quote.estimateList?.route;

  function handlePanEnd(center) {
    setIsPanning(false);
    if (!quote.hasRoute) onPinDrop(center);
  }

  return (
    <CityMap
      camera={camera}
      padding={padding}
      pins={quote.hasRoute ? createPins(draft, route) : []}
      routePolyline={route?.polyline}
      onPanStart={() => setIsPanning(true)}
      onPanEnd={handlePanEnd}
    >
      {!quote.hasRoute && (
        <CenterPin
          isPickup
          isLifted={isPanning}
          label={t('home.arrivalPromise', { minutes: arrivalPromiseMinutes })}
        />
      )}
    </CityMap>
  );
}

function createPins(draft, route) {
  const pins = createStopPins(getStops(draft));
  if (route) pins.at(-1).label += ` · ${formatDuration(Math.ceil(route.durationSeconds / 60))}`;
  return pins;
}
