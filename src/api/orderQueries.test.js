import { createOrder } from '../testing/fixtures';
import { cacheOrder, orderHistoryQuery } from './orderQueries';
import { queryClient } from './queryClient';

const createNumberedOrder = (orderNumber) =>
  createOrder({ id: `order-${orderNumber}`, orderNumber });

afterEach(() => queryClient.clear());

it.each([
  [
    'a new order starts the first page',
    9,
    [
      [9, 8, 7],
      [6, 5],
    ],
  ],
  [
    'a listed order keeps its index',
    6,
    [
      [8, 7],
      [6, 5],
    ],
  ],
  [
    'an order of a page that is not loaded is left out',
    2,
    [
      [8, 7],
      [6, 5],
    ],
  ],
])('in the cached history, %s', (_, orderNumber, expectedPages) => {
  queryClient.setQueryData(orderHistoryQuery.queryKey, {
    pages: [
      { orders: [8, 7].map(createNumberedOrder), nextCursor: 'page-2' },
      { orders: [6, 5].map(createNumberedOrder), nextCursor: 'page-3' },
    ],
    pageParams: [null, 'page-2'],
  });

  cacheOrder(createNumberedOrder(orderNumber));

  const { pages } = queryClient.getQueryData(orderHistoryQuery.queryKey);
  expect(pages.map(({ orders }) => orders.map((order) => order.orderNumber))).toEqual(
    expectedPages,
  );
});
