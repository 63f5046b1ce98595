import { screen } from '@testing-library/react-native';

import { createErrorResponse, createOrderRoutes } from '../../testing/fakeApi';
import { createCompletedOrder } from '../../testing/orderFixtures';
import { pressControl, renderTab } from '../../testing/renderApp';

const RATING_ROUTE = 'PUT /orders/order-973/rating';

async function fillRating(comment) {
  const routes = {
    ...createOrderRoutes([createCompletedOrder()]),
    [RATING_ROUTE]: ({ body }) => createCompletedOrder({ version: 2, rating: body }),
  };
  const app = await renderTab('Orders', { routes });
  await pressControl(app.user, /No. 973/);
  await pressControl(app.user, '4 stars', 'radio');
  await app.user.paste(screen.getByLabelText('Comment (optional)'), comment);
  return app;
}

it('shows the saved rating in Order details', async () => {
  const { user } = await fillRating('Careful and quick');

  await pressControl(user, '5 stars', 'radio');
  await pressControl(user, 'Send rating');

  expect(screen.getByTestId('order-details')).toHaveTextContent(/Your rating.*Careful and quick/);
  expect(screen.getByRole('radio', { name: '5 stars' })).toBeChecked();
});

it('sends the star that was pressed in Order details', async () => {
  const { api, user } = await fillRating('');

  await pressControl(user, 'Send rating');

  expect(api.getRequests(RATING_ROUTE)[0].body).toEqual({ starCount: 4, comment: '' });
});

it('refuses a comment over the limit', async () => {
  const { user } = await fillRating('a'.repeat(501));

  await pressControl(user, 'Send rating');

  expect(screen.getByRole('alert')).toHaveTextContent('Too long: 500 at most');
});

it('keeps the comment when saving fails', async () => {
  const { api, user } = await fillRating('Careful and quick');
  api.routes[RATING_ROUTE] = createErrorResponse(500, 'internal_error');

  await pressControl(user, 'Send rating');

  expect(screen.getByText('Something went wrong. Try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Careful and quick');
});

it('asks before discarding a typed comment', async () => {
  const { user } = await fillRating('Careful and quick');

  await pressControl(user, 'Back');
  await pressControl(user, 'Discard');

  expect(screen.getByText('How did it go?')).toBeOnTheScreen();
});
