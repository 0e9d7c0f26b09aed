import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useDraftStore } from '../../stores/draftStore';
import { buildPage } from '../../tests/builders';
import { buildForumAnswer, buildForumQuestion, buildParagraphs } from '../../tests/communityBuilders';
import { buildOtherUser } from '../../tests/chatBuilders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import CommunityScreen from '../Community/CommunityScreen';
import AskQuestionScreen from './AskQuestionScreen';
import EditQuestionScreen from './EditQuestionScreen';
import ForumQuestionScreen from './ForumQuestionScreen';
import WriteAnswerScreen from './WriteAnswerScreen';

jest.mock('expo-crypto', () => require('node:crypto'));

const QUESTION_PATH = '/forum/questions/question-1';

function renderThreadScreen(Component, question, answer, params) {
  mockApi.onGet(QUESTION_PATH).reply(200, question);
  mockApi.onGet(`${QUESTION_PATH}/answers`).reply(200, buildPage([answer]));
  return renderScreen(Component, { params: { questionId: question.id, ...params } });
}

beforeEach(() => useDraftStore.setState({ drafts: {} }));

it('requests the chosen subject and sort', async () => {
  mockApi.onGet('/forum/questions').reply(200, buildPage([buildForumQuestion({ answerCount: 0 })]));
  renderScreen(CommunityScreen, { params: { section: 'forum' } });
  await screen.findByText('Needs an answer');

  fireEvent.press(screen.getByRole('tab', { name: 'Physics' }));
  fireEvent.press(screen.getByRole('tab', { name: 'Unanswered' }));

  await screen.findByText('Needs an answer');
  expect(mockApi.history.get.at(-1).params).toMatchObject({ subject: 'Physics', sort: 'unanswered' });
});

it('shows the expert badge and offers Accept to nobody but the asker', async () => {
  const answer = buildForumAnswer({ author: buildOtherUser({ id: 'user-3', isExpert: true }) });
  renderThreadScreen(ForumQuestionScreen, buildForumQuestion(), answer);

  expect(await screen.findByText('Expert')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

it('lets the asker accept an answer', async () => {
  const answer = buildForumAnswer();
  mockApi.onPut('/forum/answers/answer-1/acceptance').reply(() => {
    answer.isAccepted = true;
    return [204];
  });
  renderThreadScreen(
    ForumQuestionScreen,
    buildForumQuestion({ author: buildOtherUser({ id: 'user-1' }) }),
    answer,
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Accept' }));

  expect(await screen.findByText('Accepted answer')).toBeOnTheScreen();
});

it('suggests similar questions and requires a subject and a full title', async () => {
  mockApi.onGet('/search/similar-questions').reply(200, buildPage([buildForumQuestion()]));
  renderScreen(AskQuestionScreen);

  fireEvent.changeText(screen.getByLabelText('Your question'), 'Blue sky');
  await screen.findByText('Why is the sky blue?');
  fireEvent.press(screen.getByRole('button', { name: 'Post question' }));

  expect(await screen.findByText('Choose a subject.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 10 characters.')).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(0);
});

it('quotes a test question, lists its discussions and posts a new one to it', async () => {
  const path = '/tests/test-1/questions/bank-1';
  const content = { en: { text: buildParagraphs('A sphere rolls.'), options: [] } };
  mockApi.onGet(path).reply(200, { title: 'Test 7', number: 14, content });
  mockApi.onGet(`${path}/discussions`).reply(200, buildPage([buildForumQuestion()]));
  mockApi.onPost(`${path}/discussions`).reply(201, buildForumQuestion({ id: 'question-2' }));
  const { onNavigate } = renderScreen(AskQuestionScreen, {
    params: { testId: 'test-1', questionId: 'bank-1' },
  });
  await screen.findByText('Test 7 · Question 14');
  await screen.findByText('Already discussed');

  fireEvent.changeText(screen.getByLabelText('Your question'), 'Why is option B wrong?');
  fireEvent.press(screen.getByRole('button', { name: 'Post question' }));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith({ name: 'ForumQuestion', params: { questionId: 'question-2' } }),
  );
});

it.each([
  ['question', EditQuestionScreen, 'I tried refraction.', QUESTION_PATH],
  ['answer', WriteAnswerScreen, 'Rayleigh scattering.', '/forum/answers/answer-1'],
])('saves an edit of an own %s', async (_type, Component, currentText, path) => {
  mockApi.onPut(path).reply(200, {});
  const { navigationRef } = renderThreadScreen(Component, buildForumQuestion(), buildForumAnswer(), {
    answerId: 'answer-1',
  });

  fireEvent.changeText(await screen.findByDisplayValue(currentText), 'Corrected');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Previous'));
  expect(JSON.parse(mockApi.history.put[0].data).text).toBe('Corrected');
});
