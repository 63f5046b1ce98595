import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import VehicleImage from '../../components/artwork/VehicleImage';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import RouteSummary from '../../components/RouteSummary';
import Text from '../../components/Text';
import { getOrderTime } from '../../domain/orderTimes';
import { formatVehicleAndMovers } from '../../i18n/format';
import { formatDateTime, formatTimezoneLabel } from '../../i18n/formatDate';
import { spacing } from '../../theme';
import CardTitle from './CardTitle';

/** @import { City, Order } from '../../api/schema' */

/**
 * What was ordered: the time, the vehicle, the route, the cargo and the comment.
 * @param {{ order: Order, city: City }} props
 */
export default function JobCard({ order, city }) {
  const { t } = useTranslation();
  const cargoText = order.cargoItems.map((item) => formatCargoItem(item, t)).join(', ');

  return (
    <Card>
      <View style={styles.header}>
        <CardTitle
          title={formatDateTime(getOrderTime(order), city)}
          captions={[formatTimezoneLabel(city), formatVehicleAndMovers(order)]}
        />
        <VehicleImage vehicleClass={order.vehicleClass} width={80} />
      </View>
      <RouteSummary order={order} isDetailed />
      <LabelledText label={t('orderDetails.cargo')} text={cargoText} />
      <LabelledText label={t('orderDetails.comment')} text={order.comment} />
    </Card>
  );
}

// The stored name covers an item that this version's catalogue lacks.
function formatCargoItem({ itemId, name, count }, t) {
  const itemName = t(`cargo.items.${itemId}`, { defaultValue: name });
  return count > 1 ? `${itemName}\u00a0×\u00a0${count}` : itemName;
}

function LabelledText({ label, text }) {
  if (!text) return null;
  return (
    <>
      <Divider />
      <View accessible>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="callout">{text}</Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
