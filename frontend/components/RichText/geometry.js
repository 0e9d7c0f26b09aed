// Sizes of rich text nodes, shared with the console. The node format is in docs/rich-text.md.

// The math font has a smaller x-height than Inter, so formulas are drawn 15% larger.
const EM_PER_PATH_UNIT = 1.15 / 200;
const MAX_UNBROKEN_WIDTH_EM = 14;
// Upper bounds for Inter Bold, so that a table column never breaks a word or a number. The first match applies.
const CHARACTER_WIDTHS_EM = [
  [/[\u0900-\u0903\u093a-\u094f]/, 0.2],
  [/[ijlI!',.:;]/, 0.34],
  [/[ftr1()[\]/|-]/, 0.47],
  [/[mwMW%@]/, 1.04],
  [/[a-z]/, 0.63],
  [/[A-Z]/, 0.78],
  [/./, 0.68],
];
const WORD_SPACING_EM = 0.35;

// In path units. Keeps a hairline, such as the minus sign of an exponent, visible on a low-density screen.
export const FORMULA_STROKE_WIDTH = 2;
// Indexed by the length of an item's marker, so that labels such as (i) and (iv) share one indent.
export const MARKER_WIDTHS_EM = [0, 1, 1.5, 2, 2, 2, 2.7];
export const LINE_HEIGHT_EM = 1.6;
export const CELL_PADDING_EM = 0.5;
export const TABLE_FONT_RATIO = 0.9;
// A wide formula shrinks to this ratio before it scrolls.
export const MIN_FIT_RATIO = 0.7;

/** Returns the `viewBox` of a formula part and its size at `fontSize`. */
export function measurePart({ width, ascent, descent }, fontSize = 1) {
  const scale = EM_PER_PATH_UNIT * fontSize;
  return {
    viewBox: `0 ${-ascent} ${width} ${ascent + descent}`,
    width: width * scale,
    height: (ascent + descent) * scale,
    descent: descent * scale,
  };
}

export function sumNumbers(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}

function estimateWordWidth(word) {
  const getCharacterWidth = (character) =>
    CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))[1];
  return sumNumbers([...word].map(getCharacterWidth)) + WORD_SPACING_EM;
}

/** Returns the estimated width in em of each piece of `node` that cannot be broken. */
export function listPieceWidths(node) {
  if (node.type === 'formula') return node.parts.map((part) => measurePart(part).width);
  if (node.type === 'figure') return [MAX_UNBROKEN_WIDTH_EM / 2];
  if (node.children) return node.children.flatMap(listPieceWidths);
  return node.text.split(/\s+/).map(estimateWordWidth);
}

/** Returns the cells of `row`, each with the index of its first column. */
export function locateCells(row) {
  let nextColumnIndex = 0;
  return row.children.map((cell) => {
    const span = cell.span ?? 1;
    nextColumnIndex += span;
    return { cell, span, columnIndex: nextColumnIndex - span };
  });
}

/** Returns column widths in em. Their sum exceeds `availableWidth` only when wrapping cannot make them fit. */
export function calculateColumnWidths(table, availableWidth) {
  const minWidths = [];
  const maxWidths = [];
  for (const { cell, span, columnIndex } of table.children.flatMap(locateCells)) {
    const pieceWidths = listPieceWidths(cell);
    const markerWidth = Math.max(
      0,
      ...cell.children.map(({ marker = '' }) => MARKER_WIDTHS_EM[marker.length]),
    );
    const minWidth = Math.min(Math.max(0, ...pieceWidths), MAX_UNBROKEN_WIDTH_EM) + markerWidth;
    const maxWidth = sumNumbers(pieceWidths) + markerWidth;
    for (let index = columnIndex; index < columnIndex + span; index += 1) {
      minWidths[index] = Math.max(minWidths[index] ?? 0, minWidth / span + 2 * CELL_PADDING_EM);
      maxWidths[index] = Math.max(maxWidths[index] ?? 0, maxWidth / span + 2 * CELL_PADDING_EM);
    }
  }
  const [minTotal, maxTotal] = [minWidths, maxWidths].map(sumNumbers);
  if (maxTotal <= availableWidth) return maxWidths.map((width) => (width * availableWidth) / maxTotal);
  if (minTotal >= availableWidth) return minWidths;
  const growthRatio = (availableWidth - minTotal) / (maxTotal - minTotal);
  return minWidths.map((width, index) => width + (maxWidths[index] - width) * growthRatio);
}
