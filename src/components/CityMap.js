import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { spacing, useStyles } from '../theme';
import Icon from './Icon';
import Text from './Text';

/**
 * The entry point's `MapView`, covered by a message if it fails to load. `children` are drawn
 * over the part of the map that `padding` leaves visible; other props go to `MapView`.
 * @param {{ padding: { top: number, bottom: number }, children?: import('react').ReactNode }} props
 */
export default function CityMap({ children, ...mapProps }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const styles = useStyles(createStyles);
  const [loadState, setLoadState] = useState('loading');

  return (
    <>
      <MapView {...mapProps} onLoadStateChange={setLoadState} />
      {loadState === 'failed' ? (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <View style={[styles.visibleArea, mapProps.padding]}>
            <Icon name="map-outline" size={28} color="textSecondary" />
            <Text variant="caption" color="textSecondary" align="center">
              {t('map.failed')}
            </Text>
          </View>
        </View>
      ) : (
        <View style={[styles.visibleArea, mapProps.padding]}>{children}</View>
      )}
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
