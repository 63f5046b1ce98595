import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Text from '../../components/Text';
import { spacing } from '../../theme';

/** @param {{ referrals: import('../../api/schema').Referrals }} props */
export default function ReferralCounts({ referrals: { invitedCount, availableCreditCount } }) {
  return (
    <View style={styles.row}>
      <CountCard count={invitedCount} labelKey="invite.invitedCount" color="text" />
      <CountCard
        count={availableCreditCount}
        labelKey="invite.availableCount"
        color={availableCreditCount > 0 ? 'primary' : 'text'}
      />
    </View>
  );
}

function CountCard({ count, labelKey, color }) {
  const { t } = useTranslation();
  const label = t(labelKey, { count });
  return (
    <Card accessible aria-label={`${count} ${label}`} style={styles.card}>
      <Text variant="title" color={color}>
        {count}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, gap: 0 },
});
