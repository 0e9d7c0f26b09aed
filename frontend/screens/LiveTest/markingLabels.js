/** Returns the exact signed marks, such as "+2" and "−2/3". */
export function getMarkingLabels({ correctText, wrongText }) {
  return { correct: `+${correctText}`, wrong: wrongText.replace('-', '−') };
}
