export const OPTION_LETTERS = ['A', 'B', 'C', 'D'];

/** "B", "B / D", "7" or "2.4 – 2.6". It ignores `isVoided`. */
export function formatAnswerKey({ acceptedChoices, numericMin, numericMax }) {
  if (numericMin === null) return acceptedChoices.map((choice) => OPTION_LETTERS[choice]).join(' / ');
  return Number(numericMin) === Number(numericMax) ? numericMin : `${numericMin} – ${numericMax}`;
}
