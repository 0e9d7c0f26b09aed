export const APP_LINK_PREFIX = 'kasauti://';
const SHARED_PATH_PATTERN = /^(posts|questions|tests)\/[\w-]+$/;

/** "tests/42" -> "kasauti://tests/42" */
export function buildAppLink(path) {
  return `${APP_LINK_PREFIX}${path}`;
}

/** "tests/42" -> "<apiUrl>/links/tests/42", a web page that opens the app. Other apps make it tappable. */
export function buildShareLink(apiUrl, path) {
  return `${apiUrl}/links/${path}`;
}

/** Reverses `buildShareLink`, and returns null for any other URL. */
export function parseShareLink(apiUrl, url) {
  const prefix = buildShareLink(apiUrl, '');
  const path = url.slice(prefix.length);
  return url.startsWith(prefix) && SHARED_PATH_PATTERN.test(path) ? path : null;
}
