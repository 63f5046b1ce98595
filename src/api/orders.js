import { apiClient } from './client';

/** @import { Order, OrderPage, OrderRequest } from './schema' */

const getOrderPath = (orderId) => `/orders/${encodeURIComponent(orderId)}`;

/**
 * @param {OrderRequest} orderRequest
 * @param {string} idempotencyKey
 * @returns {Promise<Order>}
 */
export async function createOrder(orderRequest, idempotencyKey) {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const response = await apiClient.post('/orders', orderRequest, { headers });
  return response.data;
}

/**
 * @param {{ cursor?: string | null, limit?: number, isActive?: boolean }} params
 * @returns {Promise<OrderPage>}
 */
export async function fetchOrderPage(params) {
  const response = await apiClient.get('/orders', { params });
  return response.data;
}

/**
 * @param {string} orderId
 * @returns {Promise<Order>}
 */
export async function fetchOrder(orderId) {
  const response = await apiClient.get(getOrderPath(orderId));
  return response.data;
}

/**
 * @param {string} orderId
 * @param {{ reason?: string, expectedFeeRub: number }} body
 * @returns {Promise<Order>}
 */
export async function cancelOrder(orderId, body) {
  const response = await apiClient.post(`${getOrderPath(orderId)}/cancel`, body);
  return response.data;
}

/**
 * @param {string} orderId
 * @param {{ starCount: number, comment?: string }} body
 * @returns {Promise<Order>}
 */
export async function rateOrder(orderId, body) {
  const response = await apiClient.put(`${getOrderPath(orderId)}/rating`, body);
  return response.data;
}

/**
 * @param {string} orderId
 * @returns {Promise<string>} The URL of the public tracking page.
 */
export async function createTrackingLink(orderId) {
  const response = await apiClient.post(`${getOrderPath(orderId)}/tracking-link`);
  return response.data.url;
}
