import { apiClient, getAuthorizationHeader } from './client';

const UPLOAD_TIMEOUT_MS = 90_000;

/** Uploads an image from `imagePicker.pickImage`. */
export function uploadImage({ file }) {
  const form = new FormData();
  form.append('file', file);
  return apiClient.post('/uploads', form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

/** Returns the expo-image `source` of an image at an API path, which needs the token. */
export function buildImageSource(path) {
  return {
    uri: `${apiClient.defaults.baseURL}${path}`,
    headers: { Authorization: getAuthorizationHeader() },
  };
}
