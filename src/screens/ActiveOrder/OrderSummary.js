import { StyleSheet, View } from 'react-native';

import RouteSummary from '../../components/RouteSummary';
import Text from '../../components/Text';
import { formatVehicleAndMovers } from '../../i18n/format';
import { formatOrderAmount } from '../../i18n/formatOrder';
import { spacing } from '../../theme';
import InsetCard from './InsetCard';

/**
 * The route, the vehicle and the estimate.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function OrderSummary({ order }) {
  return (
    <InsetCard>
      <RouteSummary order={order} />
      <View style={styles.priceRow}>
        <Text variant="caption" color="textSecondary" style={styles.vehicle}>
          {formatVehicleAndMovers(order)}
        </Text>
        <Text variant="headline" weight="extrabold">
          {formatOrderAmount(order)}
        </Text>
      </View>
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  priceRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  vehicle: { flex: 1 },
});
