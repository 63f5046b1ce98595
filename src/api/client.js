import { onlineManager } from '@tanstack/react-query';
import { create, isCancel } from 'axios';

import { setServerTime } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

/** A failed request. `status` is 0 and `code` is `network_error` if the server did not respond. */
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

  apiClient.interceptors.response.use(handleResponse, (error) => {
    if (isCancel(error)) throw error;
    return handleResponse(error.response);
  });

  function handleResponse(response) {
    // A response without the header came from a proxy, so its status and body are not the server's.
    const serverTime = response?.headers['x-server-time'];
    onlineManager.setOnline(Boolean(serverTime));
    if (!serverTime) {
      throw new ApiError({
        status: 0,
        code: 'network_error',
        message: 'The server did not respond',
      });
    }
    setServerTime(serverTime);

    const { status, data, config } = response;
    const authorization = config.headers.Authorization;
    // A late response for an earlier session must neither be stored nor end the current session.
    if (authorization && authorization !== getAuthorization()) {
      throw new ApiError({ status: 401, code: 'unauthorized', message: 'The session has ended' });
    }
    if (authorization && status === 401) onUnauthorized();
    if (status >= 400) throw new ApiError({ ...data, status });
    return response;
  }
}
