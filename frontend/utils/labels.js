import HINDI_SYLLABUS_NAMES from '../locales/hi/syllabus.json';
import i18n, { NAMESPACES } from '../locales/i18n';

/** Returns the user-facing text of an `ApiError`. Each namespace translates its own codes under `errors`. */
export function getErrorMessage(error) {
  const { retryAfterSec, ...details } = error?.details ?? {};
  const replace = { ...details, retryAfterMin: Math.ceil((retryAfterSec ?? 60) / 60) };
  return i18n.t([`errors.${error?.code}`, 'errors.unexpected'], { ns: NAMESPACES, replace });
}

/** Translates a subject or unit name. A name that is not in the syllabus is returned unchanged. */
export function getSyllabusLabel(name) {
  return (i18n.language === 'hi' && HINDI_SYLLABUS_NAMES[name]) || name;
}

export function getTestTitle({ title, titleHi }) {
  return i18n.language === 'hi' && titleHi ? titleHi : title;
}

export function getUserName(user) {
  return user.displayName ?? i18n.t(user.isDeleted ? 'deletedUser' : 'unnamedUser');
}
