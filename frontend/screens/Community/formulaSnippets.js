export const FORMULA_SNIPPETS = [
  { name: 'fraction', symbol: 'a/b', tex: '\\frac{a}{b}' },
  { name: 'power', symbol: 'x²', tex: 'x^{2}' },
  { name: 'subscript', symbol: 'x₁', tex: 'x_{1}' },
  { name: 'root', symbol: '√x', tex: '\\sqrt{x}' },
  { name: 'integral', symbol: '∫', tex: '\\int_{a}^{b} x\\,dx' },
  { name: 'theta', symbol: 'θ', tex: '\\theta ' },
  { name: 'pi', symbol: 'π', tex: '\\pi ' },
  { name: 'chemical', symbol: 'H₂O', tex: '\\ce{H2O}' },
];

/** Inserts `tex` at `index`, between dollar signs unless `index` is already inside a formula. */
export function insertFormula(text, index, tex) {
  const before = text.slice(0, index);
  const delimiterCount = before.replaceAll('\\$', '').match(/\$\$?/g)?.length ?? 0;
  const separator = /\S$/.test(before) ? ' ' : '';
  const insertion = delimiterCount % 2 === 1 ? tex : `${separator}$${tex.trim()}$ `;
  return { text: before + insertion + text.slice(index), index: index + insertion.length };
}
