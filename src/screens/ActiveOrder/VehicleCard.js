import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import VehicleImage from '../../components/artwork/VehicleImage';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { formatRub } from '../../i18n/format';
import { sizes, spacing } from '../../theme';
import InsetCard from './InsetCard';
import VehiclePlate from './VehiclePlate';

/**
 * The van to look out for. With `onOpenDetails`, a row with the estimate follows.
 * @param {{ order: import('../../api/schema').Order, onOpenDetails?: () => void }} props
 */
export default function VehicleCard({ order, onOpenDetails }) {
  const { t } = useTranslation();
  const [driver] = order.crew;

  return (
    <InsetCard style={styles.card}>
      <View style={styles.vehicleRow}>
        <View style={styles.identity}>
          {driver.vehiclePlate && <VehiclePlate plate={driver.vehiclePlate} />}
          <Text variant="caption" color="textSecondary">
            {driver.vehicleModel ?? t(`vehicleClass.${order.vehicleClass}`)}
          </Text>
        </View>
        <VehicleImage vehicleClass={order.vehicleClass} width={104} />
      </View>
      {onOpenDetails && (
        <>
          <Divider />
          <Touchable onPress={onOpenDetails} style={styles.detailsRow}>
            <Text variant="callout" weight="medium" style={styles.detailsLabel}>
              {t('activeOrder.details')}
            </Text>
            <Text weight="extrabold">≈ {formatRub(order.estimateRub)}</Text>
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          </Touchable>
        </>
      )}
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
  vehicleRow: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm },
  identity: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  detailsRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  detailsLabel: { flex: 1 },
});
