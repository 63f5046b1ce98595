import { StyleSheet, View } from 'react-native';

import { getStops } from '../domain/stops';
import { formatAddressDetails } from '../i18n/format';
import { radii, spacing, useStyles } from '../theme';
import StopMarker from './StopMarker';
import Text from './Text';

/**
 * The stops of an order. `isDetailed` wraps long addresses and adds the entrance, floor and contact.
 * @param {{ order: import('../api/schema').Order, isDetailed?: boolean }} props
 */
export default function RouteSummary({ order, isDetailed = false }) {
  const styles = useStyles(createStyles);
  const stops = getStops(order);

  return (
    <View>
      {stops.map((stop, stopIndex) => {
        const isLast = stopIndex === stops.length - 1;
        const detailsText = isDetailed ? formatAddressDetails(stop.details) : '';
        return (
          <View key={stopIndex} style={styles.stop}>
            <View style={styles.markerColumn}>
              <StopMarker isPickup={stopIndex === 0} />
              {!isLast && <View style={styles.connector} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spaced]}>
              <Text variant="callout" numberOfLines={isDetailed ? undefined : 1}>
                {stop.text}
              </Text>
              {detailsText !== '' && (
                <Text variant="caption" color="textSecondary">
                  {detailsText}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    stop: { flexDirection: 'row', gap: spacing.md },
    markerColumn: { alignItems: 'center', gap: 5, paddingTop: 5 },
    connector: { flex: 1, width: 2, borderRadius: radii.pill, backgroundColor: colors.border },
    texts: { flex: 1 },
    spaced: { paddingBottom: spacing.md },
  });
