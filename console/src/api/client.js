import axios from 'axios';

import { convertAxiosError } from '../../../frontend/api/ApiError';
import { getToken, setToken } from './token';

const REQUEST_TIMEOUT_MS = 120_000;

/** Requests resolve to the response body, and reject with an `ApiError`. */
export const apiClient = axios.create({
  baseURL: '/api',
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
});

apiClient.interceptors.request.use((config) => {
  if (getToken()) config.headers.Authorization = `Bearer ${getToken()}`;
  return config;
});

apiClient.interceptors.response.use(
  (response) => response.data,
  async (error) => {
    const { response } = error;
    // A late response to an older token must not end the current session.
    if (response?.status === 401 && error.config.headers.Authorization === `Bearer ${getToken()}`) {
      setToken('', { hasExpired: true });
    }
    if (response?.data instanceof Blob && response.data.type === 'application/json') {
      response.data = JSON.parse(await response.data.text());
    }
    throw convertAxiosError(error);
  },
);

export async function downloadFile(path, fileName, params, method = 'get') {
  const href = URL.createObjectURL(
    await apiClient.request({ url: path, method, params, responseType: 'blob' }),
  );
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}
