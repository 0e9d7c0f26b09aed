import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useToastStore } from '../../stores/toastStore';
import { buildErrorBody } from '../../tests/builders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import {
  buildAnswerKey,
  buildChallengeWindow,
  buildParagraph,
  buildResponseSheet,
  buildSheetRow,
} from '../../tests/resultBuilders';
import { formatDate } from '../../utils/dates';
import ResponseSheetScreen from './ResponseSheetScreen';
import SolutionsScreen from './SolutionsScreen';

const REASON = 'Option A is correct too.';
const OPEN_CHALLENGE = { status: 'open', reason: REASON, resolution: null };
const PROVISIONAL = { isProvisional: true, ...buildChallengeWindow(60) };
const SHEET_PATH = '/attempts/attempt-1/response-sheet';

// FlatList updates its cells on a timer, which must fire inside `act`.
jest.useFakeTimers();

function renderSheet(Component, sheetOverrides, params) {
  const options = ['Joule', 'Newton', 'Watt', 'Pascal'].map(buildParagraph);
  mockApi.onGet(SHEET_PATH).reply(200, buildResponseSheet(sheetOverrides));
  mockApi.onGet(/solutions/).reply(({ url }) => [
    200,
    {
      content: {
        en: { text: buildParagraph(`Text of ${url.split('/').at(-1)}`), options },
        hi: { text: buildParagraph('बल का मात्रक'), options },
      },
      solution: { en: buildParagraph('By definition.'), hi: [] },
    },
  ]);
  return renderScreen(Component, { params: { attemptId: 'attempt-1', ...params } });
}

function pressButton(name) {
  return screen.findByRole('button', { name }).then((button) => userEvent.press(button));
}

async function sendChallenge(reason) {
  await pressButton('Challenge this key');
  await userEvent.paste(screen.getByLabelText('Why is the key wrong?'), reason);
  await pressButton('Send challenge');
}

it('opens a question from the response sheet', async () => {
  const { onNavigate } = renderSheet(ResponseSheetScreen, { ...PROVISIONAL, isShuffled: true });

  await pressButton('Question 2, Wrong, your answer A, key B, marks −1');

  expect(screen.getByText('Provisional key')).toBeVisible();
  expect(screen.getByText(/were shuffled/)).toBeVisible();
  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Solutions',
    params: { attemptId: 'attempt-1', questionId: 'question-2' },
  });
});

it('shows the answer, the key, the solution and the share correct', async () => {
  renderSheet(SolutionsScreen, {}, { questionId: 'question-2' });

  expect(await screen.findByText('Text of question-2')).toBeVisible();
  for (const text of ['Your answer', 'Correct answer', 'By definition.', '42%']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.queryByText('Challenge this key')).toBeNull();
});

it('filters questions, and leaves an empty filter', async () => {
  renderSheet(SolutionsScreen);

  await userEvent.press(await screen.findByRole('tab', { name: 'Skipped 1' }));
  expect(await screen.findByText('Text of question-3')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();

  await userEvent.press(screen.getByRole('tab', { name: 'Marked 0' }));
  await pressButton('Show all questions');
  await pressButton('Next');
  expect(await screen.findByText('Text of question-2')).toBeVisible();
});

it('keeps the English solution when the Hindi version has none', async () => {
  renderSheet(SolutionsScreen);

  await pressButton('हिन्दी');

  expect(screen.getByText('बल का मात्रक')).toBeVisible();
  expect(screen.getByText('By definition.')).toBeVisible();
});

it('shows a numeric answer of 0 and a corrected range', async () => {
  const [previousKey, key] = [
    { numericMin: '7', numericMax: '7' },
    { numericMin: '-0.5', numericMax: '0.5' },
  ].map(buildAnswerKey);
  const corrections = [{ previousKey, correctedKey: key, reason: 'A typing error.' }];
  renderSheet(SolutionsScreen, {
    rows: [buildSheetRow(1, { type: 'numeric', numericValue: '0', key, corrections })],
  });

  expect(await screen.findByText('The key changed from 7 to -0.5 – 0.5. A typing error.')).toBeVisible();
  expect(screen.getByText('0')).toBeVisible();
});

it('opens the forum for a published question', async () => {
  const { onNavigate } = renderSheet(SolutionsScreen);

  await pressButton('Discuss this question');

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'AskQuestion',
    params: { testId: 'test-1', questionId: 'question-1', subject: 'Physics' },
  });
});

it('bookmarks a question', async () => {
  mockApi.onPut('/attempts/attempt-1/bookmarks/question-1').reply(204);
  renderSheet(SolutionsScreen);

  await pressButton('Add to revision list');

  await waitFor(() => expect(useToastStore.getState().toast?.tone).toBe('success'));
  expect(screen.getByRole('button', { name: 'Remove from revision list' })).toBeVisible();
});

it('reverts a bookmark that fails to save', async () => {
  mockApi.onPut(/bookmarks/).networkError();
  renderSheet(SolutionsScreen);

  await pressButton('Add to revision list');

  await waitFor(() => expect(useToastStore.getState().toast?.tone).toBe('danger'));
  expect(screen.getByRole('button', { name: 'Add to revision list' })).toBeVisible();
});

it('sends a challenge and shows it as sent', async () => {
  mockApi.onPost('/attempts/attempt-1/challenges').reply(201, OPEN_CHALLENGE);
  renderSheet(SolutionsScreen, PROVISIONAL);

  await sendChallenge(REASON);

  expect(await screen.findByText('Challenge sent')).toBeVisible();
  expect(JSON.parse(mockApi.history.post[0].data)).toEqual({ questionId: 'question-1', reason: REASON });
});

it('refuses a challenge whose reason is too short', async () => {
  renderSheet(SolutionsScreen, PROVISIONAL);

  await sendChallenge('  wrong     ');

  expect(await screen.findByText('Explain in at least 10 characters.')).toBeVisible();
  expect(mockApi.history.post).toHaveLength(0);
});

it('keeps an unsent reason after a move to another question', async () => {
  renderSheet(SolutionsScreen, PROVISIONAL);
  await pressButton('Challenge this key');
  await userEvent.paste(screen.getByLabelText('Why is the key wrong?'), REASON);

  await pressButton('Next');
  await pressButton('Previous');
  await pressButton('Challenge this key');

  expect(screen.getByDisplayValue(REASON)).toBeVisible();
});

it('keeps the reason when a challenge is refused', async () => {
  mockApi.onPost(/challenges/).reply(409, buildErrorBody('challenges_closed'));
  renderSheet(SolutionsScreen, PROVISIONAL);

  await sendChallenge(REASON);

  expect(await screen.findByText(/can no longer be challenged/)).toBeVisible();
  expect(screen.getByDisplayValue(REASON)).toBeVisible();
});

it('asks before leaving with an unsent reason for another question', async () => {
  renderSheet(SolutionsScreen, PROVISIONAL);
  await pressButton('Challenge this key');
  await userEvent.paste(screen.getByLabelText('Why is the key wrong?'), REASON);
  await pressButton('Next');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeVisible();
});

it('shows the stored challenge when a repeated request is refused as a duplicate', async () => {
  mockApi.onPost(/challenges/).reply(409, buildErrorBody('duplicate_challenge'));
  renderSheet(SolutionsScreen, PROVISIONAL);
  await screen.findByText('Text of question-1');
  const rows = [buildSheetRow(1, { challenge: OPEN_CHALLENGE })];
  mockApi.onGet(SHEET_PATH).reply(200, buildResponseSheet({ ...PROVISIONAL, rows }));

  await sendChallenge(REASON);

  expect(await screen.findByText('Challenge sent')).toBeVisible();
});

it('opens at the challenged questions, and labels their key as provisional', async () => {
  const rows = [buildSheetRow(1), buildSheetRow(2, { challenge: OPEN_CHALLENGE })];
  renderSheet(SolutionsScreen, { ...PROVISIONAL, rows }, { filter: 'challenged' });

  expect(await screen.findByText('Text of question-2')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Challenged 1' })).toBeVisible();
  expect(screen.getByText(/This key is provisional/)).toBeVisible();
});

it.each([
  ['resultsAt until that time', buildChallengeWindow(10, 30), ({ test }) => test.resultsAt],
  [
    'the extended deadline after resultsAt',
    buildChallengeWindow(-10, 20),
    (times) => times.challengeDeadline,
  ],
])('says that challenges close at %s', async (_, times, getExpectedTime) => {
  renderSheet(SolutionsScreen, { ...PROVISIONAL, ...times });

  const expectedTime = formatDate(getExpectedTime(times), 'weekdayDateTime');
  expect(await screen.findByText(`Challenges close on ${expectedTime}`, { exact: false })).toBeVisible();
});

it.each([
  ['solution', SolutionsScreen],
  ['response sheet', ResponseSheetScreen],
])('offers no challenge on the %s after the deadline', async (_, Component) => {
  renderSheet(Component, { ...PROVISIONAL, ...buildChallengeWindow(-1) });

  expect(await screen.findByText('The time for challenges is over.')).toBeVisible();
  expect(screen.queryByText(/challenge (this key|it)/i)).toBeNull();
});

it('does not download the response sheet again for the next question', async () => {
  renderSheet(SolutionsScreen);
  await screen.findByText('Text of question-1');
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  await pressButton('Next');

  expect(await screen.findByText('Text of question-2')).toBeVisible();
  expect(mockApi.history.get.filter(({ url }) => url === SHEET_PATH)).toHaveLength(1);
});
