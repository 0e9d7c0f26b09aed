const NO_BREAK_SPACE = '\u00a0';
const CLOSING_PUNCTUATION_PATTERN = /^[?!.,;:)\]।]+\s*$/;

/**
 * Groups inline nodes into words, which a line may break between. A word is a list of text nodes and formula
 * parts, so punctuation stays with the formula before it. An empty word is a forced line break.
 */
export function splitIntoWords(nodes) {
  const words = [];
  let word = [];

  function endWord() {
    if (word.length > 0) words.push(word);
    word = [];
  }

  for (const node of nodes) {
    if (node.type === 'formula') {
      node.parts.forEach((part, index) => {
        if (index > 0) endWord();
        word.push({ part, label: index === 0 ? node.text : undefined });
      });
      continue;
    }
    for (const piece of node.text.match(/\n|\S+[^\S\n]*|[^\S\n]+/g) ?? []) {
      if (piece === '\n') {
        endWord();
        words.push([]);
        continue;
      }
      // Punctuation that the author typed after a space must not start a line either.
      if (word.length === 0 && words.at(-1)?.length > 0 && CLOSING_PUNCTUATION_PATTERN.test(piece))
        word = words.pop();
      // A trailing ordinary space is not measured on every platform.
      word.push({ ...node, text: piece.replace(/\s+$/, NO_BREAK_SPACE) });
      if (/\s$/.test(piece)) endWord();
    }
  }
  endWord();
  return words;
}
