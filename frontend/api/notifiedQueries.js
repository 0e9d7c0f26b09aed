import { paymentKeys } from './payments';
import { resultKeys } from './results';
import { scholarshipKeys } from './scholarships';
import { testKeys } from './tests';
import { walletKeys } from './wallet';

// A kind that reaches every participant at once only marks its queries stale, so that it causes no requests.
const INVALIDATIONS = {
  withdrawal_updated: { queryKeys: [walletKeys.all], refetchType: 'active' },
  scholarship_decided: { queryKeys: [scholarshipKeys.all], refetchType: 'active' },
  challenge_resolved: { queryKeys: [resultKeys.all], refetchType: 'active' },
  result_published: { queryKeys: [resultKeys.all, testKeys.all], refetchType: 'none' },
  prize_credited: { queryKeys: [walletKeys.all], refetchType: 'none' },
  payment_refunded: { queryKeys: [walletKeys.all, paymentKeys.all, testKeys.all], refetchType: 'none' },
  test_cancelled: { queryKeys: [testKeys.all, paymentKeys.all, resultKeys.all], refetchType: 'none' },
  test_rescheduled: { queryKeys: [testKeys.all], refetchType: 'none' },
};

/** Invalidates the queries whose data the event behind a pushed notification has changed. */
export function invalidateNotifiedQueries(queryClient, kind) {
  const { queryKeys = [], refetchType } = INVALIDATIONS[kind] ?? {};
  for (const queryKey of queryKeys) queryClient.invalidateQueries({ queryKey, refetchType });
}
