import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { darkColors, lightColors } from './colors';

/** @import { Colors } from './colors' */

export { TONES } from './colors';
export { fonts, MAX_FONT_SCALE, radii, sizes, spacing, typography } from './metrics';

/**
 * Returns the palette for the phone's colour scheme.
 * @returns {{ colors: Colors, isDark: boolean }}
 */
export function useTheme() {
  const isDark = useColorScheme() === 'dark';
  return { colors: isDark ? darkColors : lightColors, isDark };
}

/**
 * Returns the style sheet that `createStyles` builds from the current palette.
 * @template Styles
 * @param {(colors: Colors) => Styles} createStyles
 * @returns {Styles}
 */
export function useStyles(createStyles) {
  const { colors } = useTheme();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
