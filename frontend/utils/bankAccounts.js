const ACCOUNT_NUMBER_PATTERN = /^[0-9]{9,18}$/;
const IFSC_PATTERN = /^[A-Z]{4}0[A-Z0-9]{6}$/;
const MIN_HOLDER_NAME_LENGTH = 2;

/** Tidies an account number or an IFSC as the server does. */
export function normalizeIdentifier(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}

export function normalizeHolderName(text) {
  return text.trim().replace(/\s+/g, ' ');
}

export function isAccountNumber(text) {
  return ACCOUNT_NUMBER_PATTERN.test(normalizeIdentifier(text));
}

export function isIfsc(text) {
  return IFSC_PATTERN.test(normalizeIdentifier(text));
}

export function isHolderName(text) {
  return normalizeHolderName(text).length >= MIN_HOLDER_NAME_LENGTH;
}
