import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';

import { createStaff, createStudent, signIn } from '../support/api.js';
import { createChat, deleteMessage, openMessageMenu, sendMessage, storeMessages } from '../support/chat.js';
import { createScheduledTest } from '../support/examPapers.js';
import { getVisibleText, openApp } from '../support/pages.js';
import { advancePastGracePeriod, sitTest } from '../support/results.js';
import { captureQueryStates, captureScreenshot, captureVariants } from '../support/screenshots.js';

const DEMO_EMAIL = 'student@kasauti.example';

async function openAndWait(page, user, path, text) {
  await openApp(page, user, path);
  await getVisibleText(page, text).first().waitFor();
}

test('conversations', async ({ page }) => {
  const student = await signIn(DEMO_EMAIL);
  const [latestChat, , , photoChat] = (await student.get('/chats')).items;
  await openAndWait(page, student, 'chats', 'Already registered!');
  await captureVariants(page, 'chat/list');
  await page.getByRole('button', { name: 'New chat' }).click();
  await page.getByRole('dialog').getByText('Arjun').waitFor();
  await captureScreenshot(page, 'chat/new-chat');

  const friendPage = await page.context().browser().newPage();
  await openApp(friendPage, await signIn('jee1@kasauti.example'), 'chats');
  await openAndWait(page, student, `chats/${latestChat.id}`, 'Online');
  await captureVariants(page, 'chat/thread');
  await friendPage.close();
  await getVisibleText(page, 'Already registered!').last().click({ delay: 700 });
  await captureScreenshot(page, 'chat/message-menu');

  await openAndWait(page, student, `chats/${photoChat.id}`, 'Which way');
  await captureScreenshot(page, 'chat/thread.photo');
});

test('thread states', async ({ page }) => {
  const { riya, arjun, path } = await createChat();
  await openAndWait(page, riya, 'chats', 'No conversations yet');
  await captureScreenshot(page, 'chat/list.empty');
  await openAndWait(page, riya, path, 'Say hello');
  await captureScreenshot(page, 'chat/thread.empty');

  await page.context().setOffline(true);
  await sendMessage(page, 'Did you finish the optics set?');
  await captureScreenshot(page, 'chat/thread.sending');
  await arjun.delete(`/connections/${(await arjun.get('/connections')).items[0].id}`);
  await page.context().setOffline(false);
  await getVisibleText(page, 'Not sent').waitFor();
  await page.getByRole('button', { name: 'Connect', exact: true }).waitFor();
  await captureScreenshot(page, 'chat/thread.failed');
});

test('message deletion', async ({ page }) => {
  const { riya, arjun, chatId, path } = await createChat();
  await openApp(page, riya, path);
  await storeMessages(page, arjun, chatId, ['What did you get for the pulley question?']);
  await storeMessages(page, riya, chatId, ['Option B', 'Sorry, it is option C']);
  await deleteMessage(page, 'Option B');
  await captureVariants(page, 'chat/thread.deleted');
  await openMessageMenu(page, 'Sorry, it is');
  await captureVariants(page, 'chat/message-menu.own');
  await getVisibleText(page, 'Delete for everyone').click();
  await captureVariants(page, 'chat/message-delete');
});

test('people', async ({ page }) => {
  const student = await signIn(DEMO_EMAIL);
  await openAndWait(page, student, 'people', 'Also preparing');
  await captureVariants(page, 'people/suggestions');
  for (const name of ['Requests', 'Connections', 'Sent']) {
    await page.getByRole('tab', { name }).click();
    await captureScreenshot(page, `people/${name.toLowerCase()}`);
  }

  await openAndWait(page, student, `users/${(await signIn('jee1@kasauti.example')).userId}`, 'Joined');
  await captureVariants(page, 'people/profile');
  await page.getByRole('button', { name: 'More options' }).click();
  await captureScreenshot(page, 'people/profile.menu');
  await page.getByRole('dialog').getByText('Block').click();
  await captureScreenshot(page, 'people/profile.block');
  await openAndWait(page, student, `users/${(await signIn('jee8@kasauti.example')).userId}`, 'Joined');
  await captureScreenshot(page, 'people/profile.request');

  await openAndWait(page, student, 'blocked', 'Blocked on');
  await captureVariants(page, 'people/blocked');
});

test('notifications', async ({ page }) => {
  await openAndWait(page, await signIn(DEMO_EMAIL), 'notifications', 'wants to connect');
  await captureVariants(page, 'notifications/inbox');
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await captureVariants(page, 'notifications/settings');
});

test('notifications of hidden content', async ({ page }) => {
  const author = await createStudent({ displayName: 'Key Seller' });
  const reporter = await createStudent();
  const editor = await createStaff('editor');
  const text =
    'Selling the answer key of Sunday’s full test. Message me for the price, only ten copies are left.';
  const post = await author.post('/posts', { text });
  for (const [targetType, targetId] of [
    ['profile', author.userId],
    ['post', post.id],
  ]) {
    await reporter.post('/abuse-reports', { targetType, targetId, reason: 'cheating' });
    const { items } = await editor.get(`/staff/moderation-cases?targetType=${targetType}`);
    await editor.post(
      `/staff/moderation-cases/${items.find((item) => item.author.id === author.userId).id}/hide`,
    );
  }
  await openAndWait(page, author, 'notifications', 'Your post was hidden');
  await captureVariants(page, 'notifications/inbox.hidden');
  await getVisibleText(page, 'Your post was hidden').click();
  await getVisibleText(page, 'Be kind').waitFor();
  await captureScreenshot(page, 'notifications/community-rules');
});

test('notification of a key correction', async ({ page }) => {
  const scheduledTest = await createScheduledTest();
  const [student] = await sitTest(scheduledTest, { 'Riya S.': [1, 2, 0, '6'] });
  await advancePastGracePeriod(scheduledTest);
  await openAndWait(page, student, 'notifications', 'No notifications yet');
  const editor = await createStaff('editor');
  await editor.post(`/staff/tests/${scheduledTest.id}/key-corrections`, {
    questionId: scheduledTest.questions[0].id,
    isVoided: true,
    reason: 'The question is ambiguous.',
  });
  await getVisibleText(page, 'Answer key corrected').waitFor();
  await captureVariants(page, 'notifications/inbox.key-corrected');
  await getVisibleText(page, 'Answer key corrected').click();
  await getVisibleText(page, /Provisional score/i).waitFor();
});

test('empty states', async ({ page }) => {
  const student = await createStudent();
  await openAndWait(page, student, 'notifications', 'No notifications yet');
  await captureScreenshot(page, 'notifications/inbox.empty');
  await openAndWait(page, student, 'people?filter=accepted', 'No connections yet');
  await captureScreenshot(page, 'people/connections.empty');
  await openAndWait(page, student, 'blocked', 'not blocked anyone');
  await captureScreenshot(page, 'people/blocked.empty');
});

// An absent id is enough, because no request is answered.
const STATE_PATHS = {
  'chat/list': 'chats',
  'chat/thread': `chats/${randomUUID()}`,
  'people/suggestions': 'people',
  'people/profile': `users/${randomUUID()}`,
  'people/blocked': 'blocked',
  'notifications/inbox': 'notifications',
};

for (const [name, path] of Object.entries(STATE_PATHS)) {
  test(`query states of ${name}`, async ({ browser }) => {
    await captureQueryStates(browser, await createStudent(), path, name);
  });
}
