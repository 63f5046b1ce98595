import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import StatusBadge from '../../components/StatusBadge';
import Text from '../../components/Text';
import { isCrewApproaching } from '../../domain/orderProgress';
import { spacing } from '../../theme';
import CrewLocationNotes from './CrewLocationNotes';

/**
 * The crew's names. During the work, when there is no vehicle card, also the van's.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function CrewSummary({ order }) {
  const { t } = useTranslation();
  const [driver, ...movers] = order.crew;
  const moverNames = movers.map((mover) => mover.displayName).join(', ');

  return (
    <View style={styles.summary}>
      <View style={styles.row}>
        <Avatar name={driver.displayName} />
        <View style={styles.texts}>
          <View style={styles.nameRow}>
            <Text weight="medium">
              {t('activeOrder.crew.driver', { name: driver.displayName })}
            </Text>
            {order.crew.every((member) => member.vetted) && (
              <StatusBadge
                label={t('activeOrder.crew.vetted')}
                tone="success"
                icon="shield-checkmark"
              />
            )}
          </View>
          <Text variant="caption" color="textSecondary">
            {t('activeOrder.crew.movers', { count: movers.length, names: moverNames })}
          </Text>
          {order.status === 'in_progress' && (
            <Text variant="caption" color="textSecondary">
              {[driver.vehicleModel, driver.vehiclePlate].filter(Boolean).join(' · ')}
            </Text>
          )}
        </View>
      </View>
      {isCrewApproaching(order) && <CrewLocationNotes order={order} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
