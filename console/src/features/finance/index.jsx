import { IoCashOutline, IoFileTrayFullOutline, IoScaleOutline, IoTrophyOutline } from 'react-icons/io5';

import PayoutBatchesPage from './PayoutBatchesPage';
import PayoutBatchPage from './PayoutBatchPage';
import ReconciliationPage from './ReconciliationPage';
import WinningsPage from './WinningsPage';
import WithdrawalsPage from './WithdrawalsPage';

const role = 'finance';

export default {
  navigationItems: [
    {
      path: '/withdrawals',
      label: 'Withdrawals',
      icon: IoCashOutline,
      role,
      attention: { countPath: '/staff/withdrawals/pending-count', label: 'Withdrawals to review' },
    },
    {
      path: '/payout-batches',
      label: 'Payout batches',
      icon: IoFileTrayFullOutline,
      role,
      attention: {
        countPath: '/staff/withdrawals/summary',
        getCount: (summary) => summary.unbatched.count,
        label: 'Approved withdrawals to pay',
      },
    },
    { path: '/reconciliation', label: 'Reconciliation', icon: IoScaleOutline, role },
    { path: '/winnings', label: 'Winnings', icon: IoTrophyOutline, role },
  ],
  routes: [
    { path: '/withdrawals', Component: WithdrawalsPage, role },
    { path: '/payout-batches', Component: PayoutBatchesPage, role },
    { path: '/payout-batches/:batchId', Component: PayoutBatchPage, role },
    { path: '/reconciliation', Component: ReconciliationPage, role },
    { path: '/winnings', Component: WinningsPage, role },
  ],
};
