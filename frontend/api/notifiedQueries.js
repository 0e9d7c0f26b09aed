import { DELETION_CHECK_KEY } from './account';
import { forumKeys } from './forum';
import { paymentKeys } from './payments';
import { postKeys } from './posts';
import { resultKeys } from './results';
import { scholarshipKeys } from './scholarships';
import { testKeys } from './tests';
import { walletKeys } from './wallet';

export const MAX_REFETCH_DELAY_MS = 10_000;

const QUERY_KEYS_BY_KIND = {
  withdrawal_updated: () => [walletKeys.all, DELETION_CHECK_KEY],
  scholarship_decided: () => [scholarshipKeys.all],
  challenge_resolved: () => [resultKeys.all],
  key_corrected: () => [resultKeys.all],
  result_published: () => [resultKeys.all, testKeys.all],
  prize_credited: () => [walletKeys.all],
  payment_refunded: () => [walletKeys.all, paymentKeys.all, testKeys.all],
  test_cancelled: () => [testKeys.all, paymentKeys.all, resultKeys.all],
  test_rescheduled: () => [testKeys.all],
  post_commented: ({ postId }) => [postKeys.detail(postId), postKeys.comments(postId)],
  question_answered: ({ questionId }) => [forumKeys.detail(questionId), forumKeys.answers(questionId)],
  answer_accepted: ({ questionId }) => [forumKeys.detail(questionId), forumKeys.answers(questionId)],
  content_hidden: () => [postKeys.all, forumKeys.all],
};

/**
 * The kinds that reach every participant at once, with the screens that show their data. To spread the load,
 * only a student on one of those screens refetches, after a random delay. Other screens refetch on focus.
 */
const ROUTE_NAMES_BY_BROADCAST_KIND = {
  key_corrected: ['Results', 'ResultDetail', 'ResponseSheet', 'Solutions'],
  result_published: ['Results'],
  prize_credited: ['Wallet', 'Profile'],
  payment_refunded: ['Wallet', 'PaymentHistory', 'PaymentReceipt'],
  test_cancelled: ['Tests', 'TestDetail', 'WaitingRoom', 'Results'],
  test_rescheduled: ['Tests', 'TestDetail', 'WaitingRoom'],
};

/** Invalidates the queries whose data the event behind a pushed notification has changed. */
export function invalidateNotifiedQueries(queryClient, { kind, parameters }, currentRouteName) {
  const routeNames = ROUTE_NAMES_BY_BROADCAST_KIND[kind];
  const delayMs = Math.random() * MAX_REFETCH_DELAY_MS;
  for (const queryKey of QUERY_KEYS_BY_KIND[kind]?.(parameters) ?? []) {
    queryClient.invalidateQueries({ queryKey, refetchType: routeNames ? 'none' : 'active' });
    if (routeNames?.includes(currentRouteName)) {
      setTimeout(() => queryClient.refetchQueries({ queryKey, type: 'active', stale: true }), delayMs);
    }
  }
}
