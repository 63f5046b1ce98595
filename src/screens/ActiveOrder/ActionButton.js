import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { radii, useStyles, useTheme } from '../../theme';

/**
 * A round icon above its title.
 * @param {import('react-native').PressableProps & {
 *   icon: string,
 *   title: string,
 *   isLoading?: boolean,
 * }} props
 */
export default function ActionButton({ icon, title, isLoading = false, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={title}
      disabled={isLoading}
      aria-busy={isLoading}
      style={styles.button}
      {...props}
    >
      <View style={styles.circle}>
        {isLoading ? <ActivityIndicator color={colors.text} aria-hidden /> : <Icon name={icon} />}
      </View>
      <Text variant="footnote" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {title}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: { flex: 1, alignItems: 'center', gap: 6 },
    circle: {
      width: 48,
      height: 48,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceMuted,
    },
  });
