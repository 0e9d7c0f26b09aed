import { isAnswered } from '../../stores/attemptRecord';

/** The five palette states of NTA's interface, in the order of the legend. */
export const QUESTION_STATUSES = ['answered', 'notAnswered', 'marked', 'answeredMarked', 'notVisited'];

export function getQuestionStatus(answer) {
  if (!answer) return 'notVisited';
  if (answer.marked) return isAnswered(answer) ? 'answeredMarked' : 'marked';
  return isAnswered(answer) ? 'answered' : 'notAnswered';
}

/** Returns the number of `questions` in each status. */
export function countStatuses(questions, answers) {
  const counts = Object.fromEntries(QUESTION_STATUSES.map((status) => [status, 0]));
  for (const { id } of questions) counts[getQuestionStatus(answers[id])] += 1;
  return counts;
}
