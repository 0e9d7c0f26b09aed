export const APP_LINK_PREFIX = 'kasauti://';

/** "tests/42" -> "kasauti://tests/42" */
export function buildAppLink(path) {
  return `${APP_LINK_PREFIX}${path}`;
}
