const MAX_ENTRY_LENGTH = 12;

export const SIGN_KEY = '-';
export const DECIMAL_KEY = '.';
export const BACKSPACE_KEY = 'backspace';

/** Returns the entry after a keypad press, or null when it is empty. */
export function applyKeypadKey(entry, key) {
  const text = entry ?? '';
  if (key === BACKSPACE_KEY) return text.slice(0, -1) || null;
  if (key === SIGN_KEY) return (text.startsWith(SIGN_KEY) ? text.slice(1) : SIGN_KEY + text) || null;
  if (text.length >= MAX_ENTRY_LENGTH || (key === DECIMAL_KEY && text.includes(DECIMAL_KEY))) return entry;
  return text + key;
}
