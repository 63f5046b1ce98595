import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import IconCircle from '../../components/IconCircle';
import Text from '../../components/Text';
import { spacing } from '../../theme';

/** An order whose search ended as `no_crew`. */
export default function NoCrewPanel() {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <IconCircle name="hourglass-outline" tone="warning" size={60} />
      <Text variant="heading" align="center" role="heading">
        {t('activeOrder.noCrew.title')}
      </Text>
      <Text variant="callout" color="textSecondary" align="center">
        {t('activeOrder.noCrew.message')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
});
