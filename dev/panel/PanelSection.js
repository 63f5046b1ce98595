import { StyleSheet, View } from 'react-native';

import Card from '../../src/components/Card';
import Icon from '../../src/components/Icon';
import Text from '../../src/components/Text';
import Touchable from '../../src/components/Touchable';
import { radii, sizes, spacing, useStyles } from '../../src/theme';

/**
 * A titled card of the control panel, with `actions` as buttons beside the title.
 * @param {{
 *   icon: string,
 *   title: string,
 *   actions?: { label: string, onPress: () => void }[],
 *   children?: import('react').ReactNode,
 * }} props
 */
export default function PanelSection({ icon, title, actions = [], children }) {
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={20} color="primary" />
        <Text variant="headline" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} onPress={onPress} style={styles.action}>
            <Text variant="callout" weight="semibold" color="primary">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {children}
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: spacing.sm },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    title: { flex: 1, fontVariant: ['tabular-nums'] },
    action: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.primaryMuted,
    },
  });
