import { expect, test } from '@playwright/test';

import { createStudent } from '../support/api.js';
import { createChat, deleteMessage, openMessageMenu, sendMessage, storeMessages } from '../support/chat.js';
import { chooseSampleImage, SAMPLE_IMAGE_WIDTH } from '../support/images.js';
import { clickButton, getVisibleText, openApp } from '../support/pages.js';

const SCROLL_ANIMATION_MS = 500;

async function openSecondApp(browser, user, path) {
  const page = await browser.newPage();
  await openApp(page, user, path);
  return page;
}

/** Returns the texts that match `pattern`, from the top of the screen to the bottom. */
function listTextsByPosition(page, pattern) {
  return getVisibleText(page, pattern).evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );
}

test('acceptance 11: only Connect is offered until the request is accepted', async ({ page, browser }) => {
  const riya = await createStudent();
  const arjun = await createStudent({ displayName: 'Arjun K.' });
  await openApp(page, riya, `users/${arjun.userId}`);
  await expect(page.getByRole('button', { name: 'Connect', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Message', exact: true })).toHaveCount(0);
  await expect(riya.post('/chats', { userId: arjun.userId })).rejects.toThrow('not_connected');

  const arjunPage = await openSecondApp(browser, arjun, 'notifications');
  await clickButton(page, 'Connect');
  await getVisibleText(arjunPage, 'Riya S. wants to connect').click();
  await clickButton(arjunPage, 'Accept');

  await clickButton(page, 'Message');
  await sendMessage(page, 'Hello Arjun');
  await clickButton(arjunPage, 'Message');
  await expect(page.getByLabel(/Hello Arjun.*Read$/)).toBeVisible();
  await arjunPage.close();
});

test('a message whose ack was lost and three missed ones each appear once, in order', async ({
  page,
  browser,
}) => {
  const { riya, arjun, path } = await createChat();
  let isLosingEvents = false;
  await page.routeWebSocket(/\/ws$/, (socket) => {
    socket.connectToServer().onMessage((frame) => isLosingEvents || socket.send(frame));
  });
  await openApp(page, riya, path);
  const arjunPage = await openSecondApp(browser, arjun, path);
  await expect(getVisibleText(page, 'Online')).toBeVisible();

  isLosingEvents = true;
  await sendMessage(page, 'Line 1');
  await expect(getVisibleText(arjunPage, 'Line 1')).toBeVisible();
  await page.context().setOffline(true);
  for (const text of ['Line 2', 'Line 3', 'Line 4']) await sendMessage(arjunPage, text);
  await expect(arjunPage.getByLabel(/Line 4.*Sent$/)).toBeVisible();
  await sendMessage(page, 'Line 5');
  await expect(page.getByLabel(/Sending$/)).toHaveCount(2);

  await page.goto('about:blank');
  isLosingEvents = false;
  await page.context().setOffline(false);
  await openApp(page, riya, path);

  for (const eachPage of [page, arjunPage]) {
    await expect
      .poll(() => listTextsByPosition(eachPage, /^Line [0-9]$/))
      .toEqual(['Line 1', 'Line 2', 'Line 3', 'Line 4', 'Line 5']);
  }
  await arjunPage.close();
});

test('a photo is delivered, and a block then closes the open chat', async ({ page, browser }) => {
  const { riya, arjun, path } = await createChat();
  await openApp(page, riya, path);
  const arjunPage = await openSecondApp(browser, arjun, 'chats');

  await chooseSampleImage(page);
  await clickButton(page, 'Send');
  await arjunPage.getByRole('button', { name: /Riya S\..*1 unread, Photo/ }).click();
  await expect(arjunPage.getByRole('img', { name: 'Photo' })).toHaveJSProperty(
    'naturalWidth',
    SAMPLE_IMAGE_WIDTH,
  );

  await clickButton(page, 'More options');
  await page.getByRole('dialog').getByText('Block').click();
  await clickButton(page.getByRole('alertdialog'), 'Block');

  await expect(getVisibleText(arjunPage, 'This is no longer available.')).toBeVisible();
  await expect(arjunPage.getByRole('textbox')).toHaveCount(0);
  await arjunPage.close();
});

test('a deleted message disappears live, and after a reconnect', async ({ page, browser }) => {
  const { riya, arjun, path } = await createChat();
  await openApp(page, riya, path);
  const arjunPage = await openSecondApp(browser, arjun, path);
  for (const text of ['Line 1', 'Line 2', 'Line 3']) await sendMessage(page, text);
  await expect(page.getByLabel(/Line 3.*Read$/)).toBeVisible();

  await deleteMessage(page, 'Line 1');
  await expect(getVisibleText(arjunPage, 'This message was removed')).toHaveCount(1);
  await arjunPage.context().setOffline(true);
  await deleteMessage(page, 'Line 2');
  await arjunPage.context().setOffline(false);

  for (const eachPage of [page, arjunPage]) {
    await expect.poll(() => listTextsByPosition(eachPage, /^Line [0-9]$/)).toEqual(['Line 3']);
  }
  await arjunPage.close();
});

test('a received message and a profile can be reported', async ({ page }) => {
  const { riya, arjun, chatId, path } = await createChat();
  await openApp(page, riya, path);
  await storeMessages(page, arjun, chatId, ['Buy my answer key']);

  async function submitReport(menuItem) {
    await getVisibleText(page, menuItem).click();
    await page.getByRole('radio').first().click();
    const response = page.waitForResponse((candidate) =>
      candidate.request().postData()?.includes('targetType'),
    );
    await clickButton(page, 'Send report');
    expect((await response).ok()).toBe(true);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await openMessageMenu(page, 'Buy my answer key');
  await submitReport('Report message');
  await clickButton(page, 'More options');
  await submitReport('Report profile');
});

test('a long thread opens at its end, follows new messages and pages back to its start', async ({ page }) => {
  const { riya, arjun, chatId, path } = await createChat();
  const getLine = (number) => getVisibleText(page, `Line ${number}`, { exact: true });
  await openApp(page, riya, 'chats');
  await storeMessages(
    page,
    arjun,
    chatId,
    Array.from({ length: 70 }, (_, index) => `Line ${index + 1}`),
  );
  await openApp(page, riya, path);
  await expect(getLine(70)).toBeInViewport();

  await storeMessages(page, arjun, chatId, ['Line 71']);
  await expect(getLine(71)).toBeInViewport({ ratio: 1 });

  await page.mouse.move(200, 400);
  // The animated scroll to a new message can still be running, and overrides the wheel.
  await expect(async () => {
    await page.mouse.wheel(0, -800);
    await page.waitForTimeout(SCROLL_ANIMATION_MS);
    await expect(getLine(71)).not.toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
  await clickButton(page, 'Go to the latest message');
  await expect(getLine(71)).toBeInViewport({ ratio: 1 });

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(getLine(1)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });

  await sendMessage(page, 'Line 72');
  await expect(getLine(72)).toBeInViewport();
});
