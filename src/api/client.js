import { onlineManager } from '@tanstack/react-query';
import { create, isCancel } from 'axios';

import { setServerTime } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

/** A failed request. `status` is 0 and `code` is `network_error` when no response arrived. */
export class ApiError extends Error {
  /** @param {{ status: number, code: string, message: string, details?: object }} fields */
  constructor({ status, code, message, details }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

/**
 * Points the client at a server and a session.
 * @param {{ apiUrl: string, getToken: () => string | null, onUnauthorized: () => void }} options
 * @returns {void}
 */
export function configureApiClient({ apiUrl, getToken, onUnauthorized }) {
  const getAuthorization = () => (getToken() ? `Bearer ${getToken()}` : null);

  apiClient.defaults.baseURL = apiUrl;
  apiClient.interceptors.request.clear();
  apiClient.interceptors.response.clear();

  apiClient.interceptors.request.use((request) => {
    request.headers.Authorization = getAuthorization();
    return request;
  });

  apiClient.interceptors.response.use(recordResponse, (error) => {
    if (isCancel(error)) throw error;
    if (!error.response) {
      onlineManager.setOnline(false);
      throw new ApiError({ status: 0, code: 'network_error', message: error.message });
    }
    const { status, data, config } = recordResponse(error.response);
    // A late 401 for an earlier token must not end the current session.
    const hasCurrentToken = getToken() && config.headers.Authorization === getAuthorization();
    if (status === 401 && hasCurrentToken) onUnauthorized();
    throw new ApiError({
      status,
      code: data?.code ?? 'unknown',
      message: data?.message ?? error.message,
      details: data?.details,
    });
  });
}

function recordResponse(response) {
  const serverTime = response.headers['x-server-time'];
  if (serverTime) setServerTime(serverTime);
  // Without the header the response came from a proxy, and the server itself is unreachable.
  onlineManager.setOnline(Boolean(serverTime));
  return response;
}
