import { generateEmail, readLatestCode } from './api.js';
import { clickButton, openApp } from './pages.js';

/** Signs a new student in through the screens, with the code that was sent by e-mail. */
export async function signUpByEmail(page) {
  const email = generateEmail();
  await openApp(page, null);
  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readLatestCode(email));
}
