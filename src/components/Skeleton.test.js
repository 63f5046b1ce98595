import { render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import '../i18n';
import Skeleton from './Skeleton';

const PULSING_STYLE = { animationIterationCount: 'infinite' };

it('pulses by default', async () => {
  await render(<Skeleton height={16} />);

  expect(screen.root).toHaveStyle(PULSING_STYLE);
});

it('does not pulse with reduced motion', async () => {
  useReducedMotion.mockReturnValueOnce(true);

  await render(<Skeleton height={16} />);

  expect(screen.root).not.toHaveStyle(PULSING_STYLE);
});
