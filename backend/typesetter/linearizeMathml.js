// MathML to one line of Unicode, such as (a+b)/2 or x². Used for screen readers, search and excerpts.
const SCRIPT_CHARACTERS = '0123456789+−∘′';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻°′';
const SUBSCRIPTS = '₀₁₂₃₄₅₆₇₈₉₊₋∘′';
const INVISIBLE_OPERATORS = /[\u2061-\u2064]/g;
const MHCHEM_GLYPHS = /[\ue000-\uf8ff]/g;
const MHCHEM_EQUILIBRIUM_ARROWS = /[\ue408-\ue40a]/g;
const MHCHEM_BONDS = /[\ue410-\ue416]/g;
const COMBINING_ACCENTS = { '^': '\u0302', '~': '\u0303', '¯': '\u0304', '―': '\u0304', '˙': '\u0307' };

function groupOperand(text) {
  return /^([\d.]+|.|\(.*\))?$/u.test(text) ? text : `(${text})`;
}

function formatScript(text, operator, alphabet) {
  const characters = [...text].map((character) => alphabet[SCRIPT_CHARACTERS.indexOf(character)]);
  return characters.every(Boolean) ? characters.join('') : `${operator}${groupOperand(text)}`;
}

const formatSubscript = (text = '') => formatScript(text, '_', SUBSCRIPTS);
const formatSuperscript = (text = '') => formatScript(text, '^', SUPERSCRIPTS);
const formatLower = ([base, lower]) => base + formatSubscript(lower);
const formatUpper = ([base, upper]) => base + formatSuperscript(upper);
const formatBoth = ([base, lower, upper]) => base + formatSubscript(lower) + formatSuperscript(upper);

const FORMATTERS = {
  mfrac: (operands) => operands.map(groupOperand).join('/'),
  mover: ([base, mark]) =>
    COMBINING_ACCENTS[mark] ? base + COMBINING_ACCENTS[mark] : formatUpper([base, mark]),
  mphantom: () => '',
  mroot: ([radicand, index]) => `${formatSuperscript(index)}√${groupOperand(radicand)}`,
  mspace: () => ' ',
  msqrt: (children) => `√${groupOperand(children.join(''))}`,
  msub: formatLower,
  msubsup: formatBoth,
  msup: formatUpper,
  mtable: (rows) => rows.join('; '),
  mtr: (cells) => cells.join(', '),
  munder: formatLower,
  munderover: formatBoth,
};

function formatNode(node) {
  if (!node) return '';
  if (node.isToken && node.kind !== 'mspace') return node.getText();
  const children = (node.childNodes ?? []).map(formatNode);
  return FORMATTERS[node.kind]?.(children) ?? children.join('');
}

export function linearizeMathml(root) {
  return formatNode(root)
    .replace(INVISIBLE_OPERATORS, ' ')
    .replace(MHCHEM_EQUILIBRIUM_ARROWS, '⇌')
    .replace(MHCHEM_BONDS, '-')
    .replace(MHCHEM_GLYPHS, '→')
    .replace(/\s+/g, ' ')
    .trim();
}
