import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { spacing, useStyles } from '../theme';
import Icon from './Icon';
import Text from './Text';

// In a lower strip the sheet would cut off pins and text, so the map becomes a plain backdrop.
const MIN_VISIBLE_HEIGHT = 72;
const BACKDROP_ZOOM = 12;

/**
 * The entry point's `MapView`, covered by a message if it fails to load. `children` are drawn
 * over the part of the map that `padding` leaves visible.
 * @param {import('react').PropsWithChildren<import('../services/map/mapProps').MapProps>} props
 */
export default function CityMap({ children, ...mapProps }) {
  const { MapView } = useServices();
  const styles = useStyles(createStyles);
  const [loadState, setLoadState] = useState('loading');
  const [isBackdrop, setIsBackdrop] = useState(false);

  const { camera, padding } = mapProps;
  const backdropCamera = useMemo(
    () => camera && { points: camera.points.slice(0, 1), zoom: BACKDROP_ZOOM },
    [camera],
  );
  const shownProps = isBackdrop ? { camera: backdropCamera, padding } : mapProps;
  const hasFailed = loadState === 'failed';

  return (
    <>
      <MapView {...shownProps} onLoadStateChange={setLoadState} />
      {hasFailed && <View style={[StyleSheet.absoluteFill, styles.cover]} />}
      <View
        style={[styles.visibleArea, padding]}
        onLayout={(event) => setIsBackdrop(event.nativeEvent.layout.height < MIN_VISIBLE_HEIGHT)}
      >
        {!isBackdrop && (hasFailed ? <FailureMessage /> : children)}
      </View>
    </>
  );
}

function FailureMessage() {
  const { t } = useTranslation();
  return (
    <>
      <Icon name="map-outline" size={28} color="textSecondary" />
      <Text variant="caption" color="textSecondary" align="center">
        {t('map.failed')}
      </Text>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    cover: { backgroundColor: colors.mapLand },
    visibleArea: {
      position: 'absolute',
      left: 0,
      right: 0,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: 2 * spacing.xxl,
      pointerEvents: 'none',
    },
  });
