export const GRACE_PERIOD_MIN = 2;

/** Returns the time until which the server accepts answers, and after which it releases the key. */
export function getGracePeriodEndMs(test) {
  return Date.parse(test.endAt) + GRACE_PERIOD_MIN * 60_000;
}

export function isTestFinal(test) {
  return test.state === 'published' || test.state === 'cancelled';
}
