/** Returns "upcoming", "waiting", "live", "ended" or "cancelled". A cached `test.state` can be out of date. */
export function getTestPhase(test, nowMs) {
  if (test.state === 'cancelled') return 'cancelled';
  if (nowMs >= Date.parse(test.endAt)) return 'ended';
  if (nowMs >= Date.parse(test.startAt)) return 'live';
  return nowMs >= Date.parse(test.waitingRoomOpensAt) ? 'waiting' : 'upcoming';
}

export function isRegistrationOpen(phase) {
  return phase === 'upcoming' || phase === 'waiting';
}

export function isRegistered(test) {
  return test.registration?.status === 'registered';
}

/** Returns the key of the one action that `test` offers, or null when it offers none. */
export function getTestAction(test, phase, attempt) {
  if (phase === 'cancelled') return null;
  if (!isRegistered(test)) {
    if (!isRegistrationOpen(phase)) return null;
    if (test.feeInr === 0) return 'registerFree';
    return test.registration?.status === 'pending_payment' ? 'finishPayment' : 'pay';
  }
  if (phase === 'upcoming') return 'readRules';
  if (phase === 'waiting') return 'enterWaitingRoom';
  if (phase === 'live' && !attempt) return 'join';
  if (phase === 'live' && attempt.state === 'in_progress') return 'resume';
  return attempt ? 'viewResult' : null;
}
