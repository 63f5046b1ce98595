import { Text as NativeText } from 'react-native';

import { fonts, MAX_FONT_SCALE, typography, useTheme } from '../theme';

/**
 * @param {import('react-native').TextProps & {
 *   variant?: keyof typeof typography,
 *   weight?: keyof typeof fonts,
 *   color?: keyof import('../theme/colors').Colors,
 *   align?: 'center' | 'right',
 * }} props
 */
export default function Text({ variant = 'body', weight, color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...props}
    />
  );
}
