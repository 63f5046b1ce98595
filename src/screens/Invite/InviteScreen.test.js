import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { pressControl, renderTab } from '../../testing/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const ORDER = { id: 'order-973', orderNumber: 973, discountRub: 500 };

const createCredit = (state, order = null) => ({ id: state, percent: 10, state, order });

function renderInvite(overrides) {
  const referrals = { referralCode: 'K7M4RX', invitedCount: 0, availableCreditCount: 0 };
  const routes = { 'GET /referrals': { ...referrals, credits: [], ...overrides } };
  return renderTab('Friends', { routes });
}

it('explains the steps to a customer with no invitees', async () => {
  await renderInvite();

  expect(screen.getByText('Send your code')).toBeOnTheScreen();
});

it('copies the code', async () => {
  const { user } = await renderInvite();

  await pressControl(user, 'Copy referral code K7M4RX');

  expect(setStringAsync).toHaveBeenCalledWith('K7M4RX');
  expect(screen.getByText('Code copied')).toBeOnTheScreen();
});

it('shares the code with its deep link', async () => {
  const { services, user } = await renderInvite();

  await pressControl(user, /Share the code/);

  expect(services.shareService.shareText).toHaveBeenCalledWith(
    expect.stringContaining('K7M4RX when you sign up: kuzovok://invite/K7M4RX'),
  );
});

it('counts the invited friends and the available credits', async () => {
  await renderInvite({ invitedCount: 3, availableCreditCount: 1 });

  expect(screen.getByLabelText('3 friends invited')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 available credit')).toBeOnTheScreen();
});

it.each([
  ['an available', createCredit('available'), /10% discountFor your next order.?Available/],
  ['a held', createCredit('available', ORDER), /10% discountOrder No. 973.?Applied/],
  ['a pending', createCredit('pending'), /10% discountAwaiting a friend’s order.?Pending/],
  ['a used', createCredit('used', ORDER), /500 ₽ discountOrder No. 973.?Used/],
])('describes %s credit', async (_description, credit, expectedText) => {
  await renderInvite({ credits: [credit] });

  expect(screen.root).toHaveTextContent(expectedText);
});

it('lists available credits first and used ones last', async () => {
  await renderInvite({
    credits: [createCredit('used', ORDER), createCredit('pending'), createCredit('available')],
  });

  expect(screen.root).toHaveTextContent(/Available.*Pending.*Used/);
});
