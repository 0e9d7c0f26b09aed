// Sizes of rich text nodes, shared with the console. The node format is in docs/rich-text.md.

// The math font has a smaller x-height than Inter, so formulas are drawn 15% larger.
const EM_PER_PATH_UNIT = 1.15 / 200;
const AVERAGE_CHARACTER_WIDTH_EM = 0.56;
const MAX_UNBROKEN_WIDTH_EM = 14;
const CELL_MARKER_WIDTH_EM = 1.5;

// In path units. Keeps a hairline, such as the minus sign of an exponent, visible on a low-density screen.
export const FORMULA_STROKE_WIDTH = 2;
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

/** Returns the estimated width in em of each piece of `node` that cannot be broken. */
export function listPieceWidths(node) {
  if (node.type === 'formula') return node.parts.map((part) => measurePart(part).width);
  if (node.type === 'figure') return [MAX_UNBROKEN_WIDTH_EM / 2];
  if (node.children)
    return [
      (node.marker?.length ?? 0) * AVERAGE_CHARACTER_WIDTH_EM,
      ...node.children.flatMap(listPieceWidths),
    ];
  return node.text.split(/\s+/).map((word) => (word ? word.length + 0.5 : 0.5) * AVERAGE_CHARACTER_WIDTH_EM);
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
    const markerWidth = cell.children.some((block) => block.marker) ? CELL_MARKER_WIDTH_EM : 0;
    const minWidth = Math.min(Math.max(...pieceWidths), MAX_UNBROKEN_WIDTH_EM) + markerWidth;
    const maxWidth = Math.max(minWidth, sumNumbers(pieceWidths));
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
