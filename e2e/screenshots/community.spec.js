import { randomUUID } from 'node:crypto';

import { test } from '@playwright/test';

import { createStudent, signIn } from '../support/api.js';
import { API_URL } from '../support/environment.js';
import { chooseSampleImage, uploadSampleImage } from '../support/images.js';
import { getVisibleText, openApp, openConsole } from '../support/pages.js';
import {
  captureConsolePage,
  captureQueryStates,
  captureScreenshot,
  captureVariants,
} from '../support/screenshots.js';

const signInStudent = () => signIn('student@kasauti.example');

function clickFirstButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function captureAfterText(page, text, name, capture = captureVariants) {
  await getVisibleText(page, text).first().waitFor();
  await capture(page, `community/${name}`);
}

test('feed and post', async ({ page }) => {
  await openApp(page, await signInStudent(), 'community');
  await clickFirstButton(page, /^Like/);
  await captureAfterText(page, 'Kasauti editors', 'feed');
  await clickFirstButton(page, 'Share');
  await page.getByRole('button', { name: 'Send to Arjun K.' }).waitFor();
  await captureVariants(page, 'community/share');
  await clickFirstButton(page, 'Copy link');
  await clickFirstButton(page, /^Comments/);
  await captureAfterText(page, 'Does this hold', 'post');
  await clickFirstButton(page, 'Comment options');
  await captureAfterText(page, 'Report comment', 'menu', captureScreenshot);
  await clickFirstButton(page, 'Report comment');
  await page.getByRole('radio', { name: 'False or fake' }).click();
  await captureAfterText(page, 'Send report', 'report');
});

test('compose', async ({ page }) => {
  await openApp(page, await signInStudent(), 'compose');
  await page.getByLabel('Link (optional)').fill('javascript:1');
  await clickFirstButton(page, /^Post$/);
  await captureAfterText(page, 'Enter a web address', 'compose.invalid', captureScreenshot);
  await page.getByLabel('Link (optional)').fill('ncert.nic.in');
  await page
    .getByLabel('Your post')
    .fill('The period of a pendulum ignores its mass: $$T = 2\\pi\\sqrt{l/g}$$');
  await page.getByRole('radio', { name: 'Physics' }).click();
  await captureVariants(page, 'community/compose');
  await chooseSampleImage(page);
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await page.reload();
  await clickFirstButton(page, 'Preview');
  await page.getByTestId('rich-text').filter({ hasText: 'pendulum' }).waitFor();
  await captureScreenshot(page, 'community/compose.preview');
  await clickFirstButton(page, 'Open photo');
  await captureScreenshot(page, 'community/photo');
});

test('forum', async ({ page }) => {
  await openApp(page, await signInStudent(), 'community?section=forum');
  await captureAfterText(page, 'Why does friction', 'forum');
  await clickFirstButton(page, /Why does friction/);
  await captureAfterText(page, 'Accepted answer', 'question');
  await clickFirstButton(page, 'Write an answer');
  await captureAfterText(page, 'Your answer', 'answer');
  await clickFirstButton(page, 'Back');
  await clickFirstButton(page, 'Question options');
  await clickFirstButton(page, 'Edit');
  await captureAfterText(page, 'Edit question', 'edit-question', captureScreenshot);
});

test('ask and discuss', async ({ page }) => {
  const student = await signInStudent();
  await openApp(page, student, 'ask');
  await page.getByLabel('Your question').fill('Work done by friction in rolling');
  await captureAfterText(page, 'Similar questions', 'ask');

  const attempt = (await student.get('/attempts')).items.find(({ percentile }) => percentile !== null);
  const { test: paper, rows } = await student.get(`/attempts/${attempt.id}/response-sheet`);
  const { questionId } = rows[0];
  const discussion = await student.post(`/tests/${paper.id}/questions/${questionId}/discussions`, {
    title: 'Is there a faster way to solve this one?',
  });
  await openApp(page, student, `ask?testId=${paper.id}&questionId=${questionId}`);
  await captureAfterText(page, 'Already discussed', 'discuss');
  await openApp(page, student, `questions/${discussion.id}`);
  await captureAfterText(page, 'View solution', 'discussion', captureScreenshot);
});

test('search and empty states', async ({ page }) => {
  await openApp(page, await signInStudent(), 'search');
  await captureAfterText(page, 'Search the community', 'search.prompt', captureScreenshot);
  const searchField = page.getByRole('textbox', { name: 'Search' });
  await searchField.fill('rolling');
  await captureAfterText(page, 'Kasauti editors', 'search');
  await page.getByRole('tab', { name: 'People' }).click();
  await captureAfterText(page, 'Nothing for', 'search.empty', captureScreenshot);
  await searchField.fill('Meera');
  await captureAfterText(page, 'Meera S.', 'search.people', captureScreenshot);

  await openApp(page, await createStudent(), 'community');
  await page.getByRole('tab', { name: 'Saved' }).click();
  await captureAfterText(page, 'Nothing saved yet', 'feed.empty', captureScreenshot);
});

test('long content', async ({ page }) => {
  const author = await createStudent({ displayName: 'Venkatanarasimha Rajuvaripeta' });
  const step = 'Resolve $mg$ along and across the incline before you write any equation of motion.';
  const post = await author.post('/posts', {
    text: Array.from({ length: 8 }, (_, index) => `${index + 1}. ${step}`).join('\n'),
    kind: 'resource',
    subject: 'Mathematics',
    linkUrl: `https://notes.physics.university.example/${'mechanics/'.repeat(8)}`,
  });
  await openApp(page, author, 'community');
  await captureAfterText(page, 'Read more', 'feed.long');
  await openApp(page, await createStudent(), `posts/${post.id}`);
  await clickFirstButton(page, 'Post options');
  await captureAfterText(page, 'Report post', 'post.menu');
  await openApp(page, author, `posts/${post.id}`);
  await clickFirstButton(page, 'Post options');
  await clickFirstButton(page, 'Delete');
  await captureAfterText(page, 'Delete this post?', 'post.delete', captureScreenshot);
  await author.delete(`/posts/${post.id}`);
});

test('shared link page', async ({ page }) => {
  await page.goto(`${API_URL}/links/questions/${randomUUID()}`);
  await captureScreenshot(page, 'community/link-page.dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width: 320, height: 640 });
  await captureScreenshot(page, 'community/link-page.light');
});

// An absent id is enough, because no request is answered.
const STATE_PATHS = {
  feed: 'community',
  forum: 'community?section=forum',
  post: `posts/${randomUUID()}`,
  question: `questions/${randomUUID()}`,
  search: 'search?text=rolling',
};

for (const [name, path] of Object.entries(STATE_PATHS)) {
  test(`query states of ${name}`, async ({ browser }) => {
    await captureQueryStates(browser, await signInStudent(), path, `community/${name}`);
  });
}

test('console', async ({ page }) => {
  await openConsole(page, await signIn('editor@kasauti.example'), 'moderation');
  await clickFirstButton(page, /^Answer ·/);
  await captureAfterText(page, 'To this question', 'console-moderation', captureConsolePage);
  await clickFirstButton(page, /^Suspend$/);
  await captureConsolePage(page, 'community/console-suspend');
  await clickFirstButton(page, 'Back');
  await page.getByRole('link', { name: 'Suspended students' }).click();
  await captureAfterText(page, 'Lift suspension', 'console-suspensions', captureConsolePage);
  await page.getByRole('navigation').getByText('Curated posts').click();
  await captureAfterText(page, 'Audience', 'console-curated', captureConsolePage);
  await clickFirstButton(page, 'Edit');
  await page.getByRole('region', { name: 'Preview' }).locator('svg').first().waitFor();
  await captureConsolePage(page, 'community/console-curated-form');
});

test('reported photo and suspension', async ({ page }) => {
  const [author, editor] = [await createStudent(), await signIn('editor@kasauti.example')];
  const imageId = (await uploadSampleImage(author)).id;
  const body = { title: 'Who wants this answer key?', subject: 'Physics', imageId };
  const { id } = await author.post('/forum/questions', body);
  await (
    await signInStudent()
  ).post('/abuse-reports', { targetType: 'question', targetId: id, reason: 'cheating' });
  await author.put(`/forum/questions/${id}`, { ...body, title: 'Is this diagram correct?' });
  await editor.put(`/staff/suspensions/${author.userId}`, { reason: 'Sells answer keys' });

  await openApp(page, author, `questions/${id}`);
  await captureAfterText(page, 'No answers yet', 'question.suspended', captureScreenshot);
  await openApp(page, author, `questions/${randomUUID()}`);
  await captureAfterText(page, 'no longer available', 'question.missing', captureScreenshot);

  await openConsole(page, editor, 'moderation');
  await clickFirstButton(page, body.title);
  await page.getByRole('img', { name: 'Attached image' }).waitFor();
  await captureConsolePage(page, 'community/console-reported-photo');
});
