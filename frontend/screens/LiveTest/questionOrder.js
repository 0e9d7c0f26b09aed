/** FNV-1a. It only has to give each attempt the same order on every device. */
function hashText(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

function shuffleQuestions(questions, seed) {
  const sortKeys = new Map(questions.map(({ id }) => [id, hashText(seed + id)]));
  return [...questions].sort((first, second) => sortKeys.get(first.id) - sortKeys.get(second.id));
}

/**
 * Returns the questions in the order that this attempt sees, each with its `index`, and the same
 * questions by subject. Shuffling moves a question only to another index of its own subject.
 */
export function arrangeQuestions(paper, attemptId) {
  const subjects = [...new Set(paper.questions.map(({ subject }) => subject))];
  const filterBySubject = (questions, subject) =>
    questions.filter((question) => question.subject === subject);
  const ordered = paper.isShuffled ? shuffleQuestions(paper.questions, attemptId) : paper.questions;
  const queues = new Map(subjects.map((subject) => [subject, filterBySubject(ordered, subject)]));
  const questions = paper.questions.map(({ subject }, index) => ({ ...queues.get(subject).shift(), index }));
  return {
    questions,
    sections: subjects.map((subject) => ({ subject, questions: filterBySubject(questions, subject) })),
  };
}
