import { API_PORT, APP_URL, CONSOLE_URL } from './environment.js';

const CONSOLE_VIEWPORT = { width: 1440, height: 900 };

/** Opens the app at a deep-link `path`, signed in as `user`, or signed out when `user` is null. */
export async function openApp(page, user, path = '') {
  await page.addInitScript((apiPort) => (window.apiPort = apiPort), API_PORT);
  await page.goto(`${APP_URL}/metadata.json`);
  const credentials = user && { token: user.token, userId: user.userId };
  await page.evaluate((value) => localStorage.setItem('credentials', value), JSON.stringify(credentials));
  await page.goto(`${APP_URL}/${path}`);
}

/** Opens the console at `path`, signed in as `user`, or signed out when `user` is null. */
export async function openConsole(page, user, path = '') {
  await page.setViewportSize(CONSOLE_VIEWPORT);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto(`${CONSOLE_URL}/robots.txt`);
  await page.evaluate((token) => localStorage.setItem('token', token), user?.token ?? '');
  await page.goto(`${CONSOLE_URL}/${path}`);
}

/** Like `getByText`, without the hidden screens that the navigator keeps mounted. */
export function getVisibleText(page, text, options) {
  return page.getByText(text, options).filter({ visible: true });
}

/** Clicks the topmost visible button that is named `name`, a string or a pattern. */
export function clickButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click();
}
