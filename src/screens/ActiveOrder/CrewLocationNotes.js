import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { getEtaMinutes, partitionMovers } from '../../domain/crewTracking';
import { useLiveCrew } from '../../hooks/useLiveCrew';
import { formatDuration } from '../../i18n/format';
import { spacing } from '../../theme';

/**
 * States in words what the map shows: that nobody is located yet, or who travels without the van.
 * @param {{ order: import('../../api/schema').Order }} props
 */
export default function CrewLocationNotes({ order }) {
  const { t } = useTranslation();
  const crew = useLiveCrew(order);

  if (crew.every((member) => !member.location)) {
    return <Note icon="locate-outline" message={t('activeOrder.crew.noPosition')} />;
  }
  return partitionMovers(crew).loneMovers.map((mover) => {
    const message = t('activeOrder.crew.separateMover', { name: mover.displayName });
    const etaMinutes = getEtaMinutes(mover);
    return (
      <Note
        key={mover.id}
        icon="walk-outline"
        message={etaMinutes ? `${message} · ${formatDuration(etaMinutes)}` : message}
      />
    );
  });
}

function Note({ icon, message }) {
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color="textSecondary" />
      </View>
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { width: 40, alignItems: 'center' },
  message: { flex: 1 },
});
