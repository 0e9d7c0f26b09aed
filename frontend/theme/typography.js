export const TEXT_VARIANTS = {
  display: { fontSize: 40, lineHeight: 48, weight: 800 },
  headline: { fontSize: 30, lineHeight: 38, weight: 800 },
  title: { fontSize: 24, lineHeight: 30, weight: 800 },
  heading: { fontSize: 20, lineHeight: 26, weight: 700 },
  section: { fontSize: 17, lineHeight: 23, weight: 700 },
  question: { fontSize: 17, lineHeight: 27, weight: 400 },
  strong: { fontSize: 15, lineHeight: 21, weight: 600 },
  body: { fontSize: 15, lineHeight: 22, weight: 400 },
  caption: { fontSize: 13, lineHeight: 18, weight: 400 },
  small: { fontSize: 12, lineHeight: 16, weight: 600 },
  label: { fontSize: 12, lineHeight: 16, weight: 600 },
};

export const MAX_FONT_SCALE = 1.4;

const DEVANAGARI = /[\u0900-\u097F]/;

export function containsDevanagari(text) {
  return DEVANAGARI.test(text);
}

/** Android ignores `fontWeight` on a loaded font, so each weight (400, 600, 700, 800) is its own family. */
export function getFontFamily(text, weight = 400) {
  return containsDevanagari(text) ? `NotoSansDevanagari-${Math.min(weight, 700)}` : `Inter-${weight}`;
}
