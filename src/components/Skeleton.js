import { useTranslation } from 'react-i18next';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../theme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/**
 * A pulsing block in the shape of content that is loading.
 * @param {{ width?: number | string, height: number, radius?: number }} props
 */
export default function Skeleton({ width = '100%', height, radius = 8 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      role="progressbar"
      aria-label={t('common.loading')}
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        !isMotionReduced && PULSE_ANIMATION,
      ]}
    />
  );
}
