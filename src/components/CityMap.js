import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { spacing, useStyles } from '../theme';
import Icon from './Icon';
import Text from './Text';

// In a lower strip of map, pins and text would be cut off by the sheet.
const MIN_VISIBLE_HEIGHT = 72;

/**
 * The entry point's `MapView`, covered by a message if it fails to load. `children` are drawn
 * over the part of the map that `padding` leaves visible; other props go to `MapView`.
 * @param {import('react').PropsWithChildren<import('../services/map/mapProps').MapProps>} props
 */
export default function CityMap({ pins, children, ...mapProps }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const styles = useStyles(createStyles);
  const [loadState, setLoadState] = useState('loading');
  const [isAreaVisible, setIsAreaVisible] = useState(true);

  const hasFailed = loadState === 'failed';
  const failureMessage = (
    <>
      <Icon name="map-outline" size={28} color="textSecondary" />
      <Text variant="caption" color="textSecondary" align="center">
        {t('map.failed')}
      </Text>
    </>
  );

  return (
    <>
      <MapView
        {...mapProps}
        pins={isAreaVisible ? pins : undefined}
        onLoadStateChange={setLoadState}
      />
      {hasFailed && <View style={[StyleSheet.absoluteFill, styles.cover]} />}
      <View
        style={[styles.visibleArea, mapProps.padding]}
        onLayout={(event) =>
          setIsAreaVisible(event.nativeEvent.layout.height >= MIN_VISIBLE_HEIGHT)
        }
      >
        {isAreaVisible && (hasFailed ? failureMessage : children)}
      </View>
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
