import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { isCrewApproaching } from '../../domain/orderProgress';
import { spacing } from '../../theme';
import CrewLocationNotes from './CrewLocationNotes';

/**
 * The crew's names. During the work, when there is no vehicle card, also the van's model and plate.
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
        <View accessible style={styles.names}>
          <Text weight="medium">{t('activeOrder.crew.driver', { name: driver.displayName })}</Text>
          <Text variant="caption" color="textSecondary">
            {t('activeOrder.crew.movers', { count: movers.length, names: moverNames })}
          </Text>
          {order.status === 'in_progress' && (
            <Text variant="caption" color="textSecondary">
              {[driver.vehicleModel, driver.vehiclePlate].filter(Boolean).join(' · ')}
            </Text>
          )}
        </View>
        {order.crew.every((member) => member.vetted) && (
          <View style={styles.vetted}>
            <Icon name="shield-checkmark" size={20} color="primary" />
            <Text variant="footnote" weight="semibold" color="primary">
              {t('activeOrder.crew.vetted')}
            </Text>
          </View>
        )}
      </View>
      {isCrewApproaching(order) && <CrewLocationNotes order={order} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1, marginLeft: spacing.md, marginRight: spacing.xs },
  vetted: { alignItems: 'center', gap: 2 },
});
