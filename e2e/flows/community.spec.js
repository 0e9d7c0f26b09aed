import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { createStaff, createStudent } from '../support/api.js';
import { createChat } from '../support/chat.js';
import { chooseSampleImage, SAMPLE_IMAGE_WIDTH, uploadSampleImage } from '../support/images.js';
import { clickButton, getVisibleText, openApp, openConsole } from '../support/pages.js';

function expectSampleImage(scope) {
  return expect(scope.locator('img')).toHaveJSProperty('naturalWidth', SAMPLE_IMAGE_WIDTH);
}

test('a draft survives a failure and a restart, and is posted with a formula and a photo', async ({
  page,
}) => {
  await openApp(page, await createStudent(), 'community');
  await clickButton(page, 'New post');
  await page.getByLabel('Your post').fill('Remember $v^2 = u^2 + 2as$');
  await chooseSampleImage(page);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await page.route('**/posts', (route) => route.abort());
  await clickButton(page, 'Post');
  await expect(page.getByText('Cannot reach Kasauti')).toBeVisible();

  await page.unroute('**/posts');
  await page.reload();
  await expect(page.getByLabel('Your post')).toHaveValue('Remember $v^2 = u^2 + 2as$');
  await clickButton(page, 'Post');

  await page.getByLabel('Add a comment').fill('First comment');
  await clickButton(page, 'Send comment');
  await expect(page.getByRole('article').filter({ hasText: 'First comment' })).toBeVisible();
  await clickButton(page, 'Back');
  await getVisibleText(page, 'Community', { exact: true }).click();
  const card = page.getByRole('article').first();
  await expect(card.getByRole('button', { name: 'Comments, 1' })).toBeVisible();
  await expectSampleImage(card);
});

test('a question gets suggestions, an expert answer and an acceptance, and is found by search', async ({
  page,
}) => {
  const [asker, other, expert] = await Promise.all([createStudent(), createStudent(), createStaff('expert')]);
  const topic = `topic${randomUUID().replace(/[^a-f]/g, '')}`;
  await other.post('/forum/questions', { title: `Energy stored in ${topic}`, subject: 'Physics' });
  await openApp(page, asker, 'ask');
  await page.getByRole('radio', { name: 'Physics' }).click();
  await page.getByLabel('Your question').fill(`Where does the energy of ${topic} go?`);
  await expect(page.getByText(`Energy stored in ${topic}`)).toBeVisible();
  await clickButton(page, 'Post question');
  await page.getByText('No answers yet').waitFor();

  const questionId = page.url().split('/').at(-1);
  await expert.post(`/forum/questions/${questionId}/answers`, { text: 'ऊष्मा में बदल जाती है।' });
  await openApp(page, asker, 'search?collection=questions');
  await page.getByRole('textbox', { name: 'Search' }).fill(topic);
  await page.getByRole('button', { name: /Where does the energy/ }).click();
  const answer = page.getByRole('article');
  await expect(answer.getByText('Expert')).toBeVisible();
  await clickButton(answer, 'Accept');
  await expect(answer.getByText('Accepted answer')).toBeVisible();

  await clickButton(page, 'Back');
  await page.getByRole('textbox', { name: 'Search' }).fill(`${topic} ऊष्मा`);
  await expect(getVisibleText(page, `Energy stored in ${topic}`)).toHaveCount(0);
  await expect(getVisibleText(page, 'Solved · 1 answer')).toBeVisible();
});

test('markup shows as text in the app and the console, and a hidden post leaves its link', async ({
  page,
  browser,
}) => {
  const [author, reader, editor] = await Promise.all([
    createStudent(),
    createStudent(),
    createStaff('editor'),
  ]);
  const text = '<script>alert(1)</script> [tap](javascript:alert(1)) $\\frac{1}{$';
  const post = await author.post('/posts', { text });
  await openApp(page, reader, `posts/${post.id}`);
  await expect(getVisibleText(page, text)).toBeVisible();
  await expect(page.getByRole('article').getByRole('link')).toHaveCount(0);
  await clickButton(page, 'Post options');
  await page.getByRole('button', { name: 'Report post' }).click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await clickButton(page, 'Send report');
  await page.getByText('Report sent').waitFor();

  const consolePage = await browser.newPage();
  await openConsole(consolePage, editor, 'moderation');
  await consolePage.getByRole('button', { name: /<script>/ }).click();
  const report = consolePage.getByRole('region', { name: 'Selected report' });
  await expect(report.getByText(text)).toBeVisible();
  await expect(report.locator('a, script')).toHaveCount(0);
  await clickButton(report, 'Hide post');
  await consolePage.getByText('Hidden.').waitFor();
  await consolePage.close();

  await page.reload();
  await expect(page.getByText('This is no longer available.')).toBeVisible();
});

test('a curated post from the console reaches the feed of its exam', async ({ page }) => {
  await openConsole(page, await createStaff('editor'), 'curated-posts');
  await clickButton(page, 'New post');
  await page.getByRole('textbox', { name: 'Text' }).fill('Revise **optics** this week');
  await expect(page.getByRole('region', { name: 'Preview' })).toContainText('Revise optics this week');
  await chooseSampleImage(page, 'Image');
  await clickButton(page, 'Remove image');
  await chooseSampleImage(page, 'Image');
  await expectSampleImage(page.getByRole('region', { name: 'Preview' }));
  await clickButton(page, 'Publish');
  await page.getByText('Post published.').waitFor();
  await clickButton(page.getByRole('row').filter({ hasText: 'Revise optics' }), 'Edit');
  await expectSampleImage(page.getByRole('region', { name: 'Preview' }));

  await openApp(page, await createStudent({ interests: ['Chemistry'] }), 'community');
  const card = page.getByRole('article').filter({ hasText: 'Revise optics' });
  await expect(card).toContainText('Kasauti editors');
  await expectSampleImage(card.getByRole('button', { name: 'Open photo' }));
});

test('an editor sees a reported photo and a later edit, and suspends its author', async ({
  page,
  browser,
}) => {
  const [author, reader, editor] = await Promise.all([
    createStudent(),
    createStudent(),
    createStaff('editor'),
  ]);
  const title = `Answer key ${randomUUID()}`;
  const body = { title, subject: 'Physics', imageId: (await uploadSampleImage(author)).id };
  const question = await author.post('/forum/questions', body);
  await reader.post('/abuse-reports', { targetType: 'question', targetId: question.id, reason: 'cheating' });
  await author.put(`/forum/questions/${question.id}`, { ...body, text: 'Pay me for the rest' });
  await openApp(page, author, `questions/${question.id}`);
  await expect(page.getByRole('button', { name: 'Write an answer' })).toBeVisible();

  const consolePage = await browser.newPage();
  await openConsole(consolePage, editor, 'moderation');
  await consolePage.getByRole('button', { name: title }).click();
  const report = consolePage.getByRole('region', { name: 'Selected report' });
  await expectSampleImage(report);
  await expect(report).toContainText('Pay me for the rest');
  await clickButton(report, 'Suspend');
  await consolePage.getByRole('textbox', { name: 'Reason' }).fill('Sells answer keys');
  await clickButton(consolePage, 'Suspend student');

  await expect(getVisibleText(page, 'Your community access is suspended')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Write an answer' })).toHaveCount(0);
  await consolePage.close();
});

test('a post is shared into a chat, and is unavailable there once deleted', async ({ page }) => {
  const { riya, arjun, path } = await createChat();
  const post = await riya.post('/posts', { text: 'Lens formula in one line' });
  await openApp(page, riya, `posts/${post.id}`);
  await clickButton(page, 'Share');
  await clickButton(page, 'Send to Arjun K.');
  await expect.poll(async () => (await arjun.get('/chats/unread-count')).unreadCount).toBe(1);

  await openApp(page, arjun, path);
  await expect(getVisibleText(page, 'Lens formula in one line')).toBeVisible();
  await riya.delete(`/posts/${post.id}`);
  await getVisibleText(page, 'Post by Riya S.').click();

  await expect(getVisibleText(page, 'This is no longer available.')).toBeVisible();
});

test('a question is shared into a chat as a link that opens it in the app', async ({ page }) => {
  const { riya, arjun, path } = await createChat();
  const question = await riya.post('/forum/questions', { title: 'Why do lenses focus?', subject: 'Physics' });
  await openApp(page, riya, `questions/${question.id}`);
  await clickButton(page, 'Share');
  await clickButton(page, 'Send to Arjun K.');
  await expect.poll(async () => (await arjun.get('/chats/unread-count')).unreadCount).toBe(1);

  await openApp(page, arjun, path);
  await page.getByRole('link', { name: `/links/questions/${question.id}` }).click();
  await expect(getVisibleText(page, 'No answers yet')).toBeVisible();
  await clickButton(page, 'Back');

  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
});

test('an answer appears on the open question, and leaves with its count after a block', async ({ page }) => {
  const [asker, answerer] = [await createStudent(), await createStudent({ displayName: 'Arjun K.' })];
  const question = await asker.post('/forum/questions', {
    title: 'Why do lenses focus?',
    subject: 'Physics',
  });
  const socketReady = page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived'));
  await openApp(page, asker, `questions/${question.id}`);
  await getVisibleText(page, 'No answers yet').waitFor();
  await socketReady;

  await answerer.post(`/forum/questions/${question.id}/answers`, { text: 'Buy my course' });
  await expect(getVisibleText(page, '1 answer')).toBeVisible();
  await clickButton(page, 'Answer options');
  await getVisibleText(page, 'Block Arjun K.').click();
  await clickButton(page, 'Block');

  await expect(getVisibleText(page, 'No answers yet')).toBeVisible();
  await expect(getVisibleText(page, '1 answer')).toHaveCount(0);
});

test('a comment sent from the end of a long list is scrolled into view', async ({ page }) => {
  const student = await createStudent();
  const post = await student.post('/posts', { text: 'Lens formula in one line' });
  for (let number = 1; number <= 12; number++)
    await student.post(`/posts/${post.id}/comments`, { text: `Comment ${number}` });
  await openApp(page, student, `posts/${post.id}`);
  await getVisibleText(page, 'Comment 12').hover();
  await page.mouse.wheel(0, 3000);
  await expect(getVisibleText(page, 'Comment 1', { exact: true })).toBeInViewport();

  await page.getByLabel('Add a comment').fill('Last word');
  await clickButton(page, 'Send comment');

  await expect(page.getByRole('article').filter({ hasText: 'Last word' })).toBeInViewport();
});
