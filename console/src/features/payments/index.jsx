import { IoCardOutline } from 'react-icons/io5';

import PaymentsPage from './PaymentsPage';

export default {
  navigationItems: [
    {
      path: '/payments',
      label: 'Payments',
      icon: IoCardOutline,
      role: 'finance',
      attention: { countPath: '/staff/refunds/failed-count', label: 'Failed refunds to retry' },
    },
  ],
  routes: [{ path: '/payments', Component: PaymentsPage, role: 'finance' }],
};
