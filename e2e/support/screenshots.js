import { fileURLToPath } from 'node:url';

import { expectNoSeriousAxeIssue } from './accessibility.js';
import { API_URL } from './environment.js';
import { getVisibleText, openApp } from './pages.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots/', import.meta.url));
const ANIMATION_DURATION_MS = 500;
const SESSION_PATHS = ['/me', '/time', '/config'];

function isContentRequest(url) {
  return url.origin === API_URL && !SESSION_PATHS.includes(url.pathname);
}

/** Writes screenshots/<name>.png. */
export async function captureScreenshot(page, name, options) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}${name}.png`, ...options });
}

/** Captures a console page, and checks it with axe. */
export async function captureConsolePage(page, name, options) {
  await captureScreenshot(page, name, options);
  await expectNoSeriousAxeIssue(page);
}

/** Captures the current app screen in dark English, in light, in Hindi, at 320 px, and on a tall viewport. */
export async function captureVariants(page, name) {
  await captureScreenshot(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  await captureScreenshot(page, `${name}.light`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.evaluate(() => window.changeLanguage('hi'));
  await captureScreenshot(page, `${name}.hindi`);
  await page.evaluate(() => window.changeLanguage('en'));
  await page.setViewportSize({ width: 320, height: 640 });
  await captureScreenshot(page, `${name}.narrow`);
  await page.setViewportSize({ width: 390, height: 1688 });
  await captureScreenshot(page, `${name}.tall`);
  await page.setViewportSize({ width: 390, height: 844 });
}

/** Captures the loading, error and offline states of the app screen at `path`, with an empty cache. */
export async function captureQueryStates(browser, user, path, name) {
  const page = await browser.newPage();
  await page.route(isContentRequest, () => {});
  const profileResponse = page.waitForResponse(`${API_URL}/me`);
  await openApp(page, user, path);
  await profileResponse;
  await page.getByRole('heading', { name: 'Kasauti', exact: true }).waitFor({ state: 'detached' });
  await page.getByRole('progressbar', { name: 'Loading' }).last().waitFor();
  await captureScreenshot(page, `${name}.loading`);

  await page.route(isContentRequest, (route) => route.abort());
  await page.reload();
  await getVisibleText(page, 'Retry').last().waitFor();
  await captureScreenshot(page, `${name}.error`);

  await page.context().setOffline(true);
  await captureScreenshot(page, `${name}.offline`);
  await page.close();
}
