import { render, screen, userEvent } from '@testing-library/react-native';

import ControlPanel from './ControlPanel';

const SERVER_STATE = {
  time: '2027-01-09T11:12:00.000Z',
  scenario: 'normal',
  scenarios: ['normal', 'no_crew'],
  testLogins: [],
  lastSms: { phoneE164: '+79001234567', code: '482913' },
  pushMessages: [
    { token: 'this-device', data: { orderId: 'order-1', status: 'assigned' } },
    { token: 'this-device', data: { orderId: 'order-1', status: 'arrived' } },
    { token: 'other-device', data: { orderId: 'order-2', status: 'assigned' } },
  ],
};

const devServer = { state: SERVER_STATE, selectScenario: jest.fn(), advanceClock: jest.fn() };
const onPushMessage = jest.fn();

beforeEach(async () => {
  globalThis.localStorage = { getItem: () => 'this-device' };
  await render(<ControlPanel devServer={devServer} onPushMessage={onPushMessage} />);
});

it('shows the code of the last SMS', () => {
  expect(screen.getByText('482913')).toBeOnTheScreen();
});

it('selects a scenario', async () => {
  await userEvent.press(screen.getByRole('radio', { name: 'No crew' }));

  expect(devServer.selectScenario).toHaveBeenCalledWith('no_crew');
});

it('advances the clock', async () => {
  await userEvent.press(screen.getByRole('button', { name: '+10 min' }));

  expect(devServer.advanceClock).toHaveBeenCalledWith(600);
});

it.each([
  ['Deliver', false],
  ['Tap', true],
])("emits this device's latest push message on %s", async (name, wasTapped) => {
  await userEvent.press(screen.getByRole('button', { name }));

  expect(onPushMessage).toHaveBeenCalledWith({ orderId: 'order-1', status: 'arrived', wasTapped });
});
