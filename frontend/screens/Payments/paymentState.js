const PAYMENT_DISPLAYS = {
  pending: { state: 'pending', tone: 'warning', icon: 'time' },
  succeeded: { state: 'paid', tone: 'success', icon: 'checkmark-circle' },
  declined: { state: 'declined', tone: 'danger', icon: 'close-circle' },
  cancelled: { state: 'unpaid', tone: 'neutral', icon: 'remove-circle' },
};

const REFUND_DISPLAYS = {
  pending: { state: 'refundPending', tone: 'warning', icon: 'sync' },
  succeeded: { state: 'refunded', tone: 'primary', icon: 'arrow-undo' },
  failed: { state: 'refundDelayed', tone: 'warning', icon: 'alert-circle' },
};

export const METHOD_ICONS = { wallet: 'wallet', card: 'card' };

export function getPaymentDisplay({ status, refund }) {
  return refund ? REFUND_DISPLAYS[refund.status] : PAYMENT_DISPLAYS[status];
}

/** Returns why an earlier attempt to pay has not registered the student, or null when there was none. */
export function getUnpaidReason(registration) {
  if (!registration?.payment || registration.status === 'registered') return null;
  // A charge that succeeded before the expiry still registers the student when its report arrives.
  if (registration.status === 'expired' && registration.payment.status === 'pending') return 'checking';
  if (registration.status !== 'pending_payment') return registration.status;
  if (registration.payment.status === 'declined') return 'declined';
  if (registration.payment.status === 'cancelled') return 'expired';
  return registration.checkoutUrl ? 'unfinished' : 'unanswered';
}
