import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { activeOrdersQuery } from '../../api/orderQueries';
import VehicleImage from '../../components/artwork/VehicleImage';
import Icon from '../../components/Icon';
import OrderStatusBadge from '../../components/OrderStatusBadge';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useCity } from '../../hooks/useReferenceData';
import { formatDateTime, formatTimezoneLabel } from '../../i18n/formatDate';
import { radii, spacing, useStyles } from '../../theme';
import { formatShortRoute } from './formatShortRoute';

// The Orders tab lists the rest.
const MAX_CARD_COUNT = 2;

/**
 * The active orders that are due first.
 * @param {{ isImmediateOnly: boolean }} props
 */
export default function ActiveOrderCards({ isImmediateOnly }) {
  const { data: orders = [] } = useQuery(activeOrdersQuery);
  return orders
    .filter((order) => !isImmediateOnly || order.mode === 'now')
    .sort(
      (first, second) => Date.parse(first.promisedArrivalAt) - Date.parse(second.promisedArrivalAt),
    )
    .slice(0, MAX_CARD_COUNT)
    .map((order) => <ActiveOrderCard key={order.id} order={order} />);
}

function ActiveOrderCard({ order }) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const city = useCity(order.cityId);
  const timezoneLabel = order.scheduledAt && formatTimezoneLabel(city);

  return (
    <Touchable
      onPress={() => navigation.navigate('ActiveOrder', { orderId: order.id })}
      style={styles.card}
    >
      <VehicleImage vehicleClass={order.vehicleClass} width={64} />
      <View style={styles.summary}>
        <OrderStatusBadge order={order} />
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {order.scheduledAt ? formatDateTime(order.scheduledAt, city) : formatShortRoute(order)}
        </Text>
        {timezoneLabel && (
          <Text variant="footnote" color="textSecondary">
            {timezoneLabel}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
    },
    summary: { flex: 1, alignItems: 'flex-start', gap: 2 },
  });
