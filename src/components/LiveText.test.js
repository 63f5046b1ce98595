import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import LiveText from './LiveText';

it('announces a change, but not the initial text', async () => {
  await render(<LiveText>1 mover</LiveText>);

  await screen.rerender(<LiveText>2 movers</LiveText>);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['2 movers']]);
});

it('announces an alert when it appears', async () => {
  await render(<LiveText role="alert">Wrong code</LiveText>);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Wrong code']]);
});
