import { buildPaper } from '../../tests/liveTestBuilders';
import { arrangeQuestions } from './questionOrder';

const SHUFFLED_PAPER = buildPaper(40, { isShuffled: true });

function listField({ questions }, name = 'id') {
  return questions.map((question) => question[name]);
}

it("keeps the editor's order when shuffling is off", () => {
  expect(listField(arrangeQuestions(buildPaper(), 'attempt-1'))).toEqual(['q1', 'q2', 'q3', 'q4']);
});

it('shuffles within each subject and keeps every question', () => {
  const arranged = arrangeQuestions(SHUFFLED_PAPER, 'attempt-1');

  expect(listField(arranged, 'subject')).toEqual(listField(SHUFFLED_PAPER, 'subject'));
  expect(listField(arranged).sort()).toEqual(listField(SHUFFLED_PAPER).sort());
});

it('gives each attempt its own repeatable order', () => {
  const [first, repeated, other] = ['attempt-1', 'attempt-1', 'attempt-2'].map((id) =>
    listField(arrangeQuestions(SHUFFLED_PAPER, id)),
  );

  expect(repeated).toEqual(first);
  expect(other).not.toEqual(first);
});
