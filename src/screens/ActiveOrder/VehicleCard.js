import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import VehicleImage from '../../components/artwork/VehicleImage';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import InsetCard from './InsetCard';
import VehiclePlate from './VehiclePlate';

/**
 * The plate, model and picture of the assigned van.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function VehicleCard({ order }) {
  const { t } = useTranslation();
  const [driver] = order.crew;

  return (
    <InsetCard style={styles.card}>
      <View style={styles.identity}>
        {driver.vehiclePlate && <VehiclePlate plate={driver.vehiclePlate} />}
        <Text variant="caption" color="textSecondary">
          {driver.vehicleModel ?? t(`vehicleClass.${order.vehicleClass}`)}
        </Text>
      </View>
      <VehicleImage vehicleClass={order.vehicleClass} width={104} />
    </InsetCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  identity: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
