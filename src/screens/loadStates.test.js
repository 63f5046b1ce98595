import { screen } from '@testing-library/react-native';

import { createErrorResponse, NETWORK_FAILURE } from '../testing/fakeApi';
import { TARIFFS } from '../testing/fixtures';
import { pressControl, renderTab } from '../testing/renderApp';

const REFERRALS = { referralCode: 'K7M4RX', invitedCount: 0, availableCreditCount: 0, credits: [] };

describe.each([
  ['Orders', 'GET /orders', { orders: [], nextCursor: null }, 'No orders yet'],
  ['Tariffs', 'GET /tariffs', { tariffs: TARIFFS }, '30 ₽/km'],
  ['Friends', 'GET /referrals', REFERRALS, 'K7M4RX'],
])('the %s tab with nothing cached', (tabName, route, responseBody, loadedText) => {
  const renderWithResponse = (response) => renderTab(tabName, { routes: { [route]: response } });

  it('shows a skeleton while loading', async () => {
    await renderWithResponse(() => new Promise(() => {}));

    expect(screen.getAllByLabelText('Loading')[0]).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    const { api, user } = await renderWithResponse(createErrorResponse(500, 'internal_error'));
    api.routes[route] = responseBody;

    await pressControl(user, 'Retry');

    expect(screen.getByText(loadedText)).toBeOnTheScreen();
  });

  it('says that there is no connection', async () => {
    await renderWithResponse(NETWORK_FAILURE);

    expect(screen.getByRole('heading', { name: 'No internet connection' })).toBeOnTheScreen();
  });
});
