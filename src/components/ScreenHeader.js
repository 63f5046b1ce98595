import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

/**
 * A title bar below the status bar.
 * @param {{ title: string, onBack?: () => void, action?: import('react').ReactNode }} props
 */
export default function ScreenHeader({ title, onBack, action }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon="chevron-back" size={24} label={t('common.back')} onPress={onBack} />
        )}
      </View>
      <Text variant="headline" align="center" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.sm,
  },
  side: { width: sizes.touchTarget },
  title: { flex: 1 },
});
