import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CREW_STATUSES } from '../domain/orderStatus';
import { spacing } from '../theme';
import ProgressBar from './ProgressBar';
import Text from './Text';

/**
 * The four steps from assignment to work, filled up to `status`.
 * @param {{ status: (typeof CREW_STATUSES)[number] }} props
 */
export default function OrderSteps({ status }) {
  const { t } = useTranslation();
  const currentIndex = CREW_STATUSES.indexOf(status);

  return (
    <View style={styles.steps} aria-hidden>
      {CREW_STATUSES.map((stepStatus, index) => (
        <View key={stepStatus} style={styles.step}>
          <ProgressBar fraction={index <= currentIndex ? 1 : 0} />
          <Text
            variant="footnote"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
            weight={index === currentIndex ? 'semibold' : 'regular'}
            color={index === currentIndex ? 'text' : 'textSecondary'}
          >
            {t(`orderStep.${stepStatus}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, gap: 6 },
});
