import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../theme';

/**
 * A decorative Ionicons glyph; the control around it carries the accessible label.
 * @param {{ name: string, size?: number, color?: keyof import('../theme/colors').Colors }} props
 */
export default function Icon({ name, size = 22, color = 'text' }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
