import { render, screen, userEvent } from '@testing-library/react-native';

import ErrorBoundary from './ErrorBoundary';
import Text from './Text';

it('mounts the screen again after Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Screen = jest.fn(() => {
    throw new Error('Render failed');
  });
  await render(
    <ErrorBoundary>
      <Screen />
    </ErrorBoundary>,
  );
  Screen.mockImplementation(() => <Text>Recovered</Text>);

  await userEvent.press(screen.getByText('Retry'));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
