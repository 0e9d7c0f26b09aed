import axios from 'axios';

import { clearCredentials, useAuthStore } from '../stores/authStore';
import { showErrorToast } from '../stores/toastStore';
import { convertAxiosError } from './ApiError';

const REQUEST_TIMEOUT_MS = 20_000;

/** Requests resolve to the response body, and reject with an `ApiError`. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

export function configureApiClient(apiUrl) {
  apiClient.defaults.baseURL = apiUrl;
}

export function getAuthorizationHeader() {
  const { token } = useAuthStore.getState();
  return token ? `Bearer ${token}` : undefined;
}

// Synchronous, so that a request carries the token of the account that was signed in when it was made.
apiClient.interceptors.request.use(
  (config) => {
    config.headers.Authorization ??= getAuthorizationHeader();
    return config;
  },
  null,
  { synchronous: true },
);

apiClient.interceptors.response.use(
  (response) => response.data,
  async (error) => {
    const apiError = convertAxiosError(error);
    const sentHeader = error.config?.headers?.Authorization;
    if (apiError.status === 401 && sentHeader && sentHeader === getAuthorizationHeader()) {
      showErrorToast(apiError);
      await clearCredentials();
    }
    throw apiError;
  },
);
