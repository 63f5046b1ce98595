import { StyleSheet } from 'react-native';

import { radii, sizes, useStyles } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/**
 * `isFloating` draws a raised disc, for use over the map.
 * @param {{
 *   icon: string,
 *   label: string,
 *   onPress: () => void,
 *   size?: number,
 *   color?: keyof import('../theme/colors').Colors,
 *   isFloating?: boolean,
 *   disabled?: boolean,
 * }} props
 */
export default function IconButton({ icon, label, onPress, size, color, isFloating, disabled }) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, isFloating && styles.floating, disabled && styles.disabled]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    floating: { backgroundColor: colors.surface, boxShadow: `0 2px 10px ${colors.shadow}` },
    disabled: { opacity: 0.3 },
  });
