import { screen, userEvent } from '@testing-library/react-native';

import { solutionKeys } from '../../api/solutions';
import { buildPage } from '../../tests/builders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import { buildParagraph } from '../../tests/resultBuilders';
import RevisionListScreen from './RevisionListScreen';

const SUBJECTS = ['Chemistry', 'Physics'];
const BOOKMARKS = SUBJECTS.map((subject, index) => ({
  attemptId: 'attempt-1',
  questionId: `question-${index + 1}`,
  testTitle: 'Mock Test 1',
  number: index + 1,
  subject,
  text: { en: buildParagraph(`${subject} question`) },
}));

// FlashList updates its cells on a timer, which must fire inside `act`.
jest.useFakeTimers();

function renderRevisionList() {
  mockApi.onGet('/revision-list/subjects').reply(200, { subjects: SUBJECTS });
  mockApi
    .onGet('/revision-list')
    .reply(({ params }) => [
      200,
      buildPage(BOOKMARKS.filter(({ subject }) => subject === (params.subject ?? subject))),
    ]);
  return renderScreen(RevisionListScreen);
}

it('filters by subject and opens the solution of a bookmark', async () => {
  const { onNavigate } = renderRevisionList();

  await userEvent.press(await screen.findByRole('tab', { name: 'Physics' }));
  await userEvent.press(await screen.findByText('Physics question'));

  expect(screen.queryByText('Chemistry question')).toBeNull();
  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Solutions',
    params: { attemptId: 'attempt-1', questionId: 'question-2' },
  });
});

it('shows every subject once the selected one has no bookmark left', async () => {
  const { queryClient } = renderRevisionList();
  await userEvent.press(await screen.findByRole('tab', { name: 'Physics' }));
  await screen.findByText('Physics question');

  queryClient.setQueryData(solutionKeys.revisionSubjects, ['Chemistry']);

  expect(await screen.findByText('Chemistry question')).toBeVisible();
});
