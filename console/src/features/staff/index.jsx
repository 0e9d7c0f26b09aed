import { IoListOutline, IoPeopleOutline } from 'react-icons/io5';

import AuditLogPage from './AuditLogPage';
import StaffAccountsPage from './StaffAccountsPage';

export default {
  navigationItems: [
    { path: '/staff-accounts', label: 'Staff accounts', icon: IoPeopleOutline, role: 'admin' },
    { path: '/audit-log', label: 'Audit log', icon: IoListOutline, role: 'admin' },
  ],
  routes: [
    { path: '/staff-accounts', Component: StaffAccountsPage, role: 'admin' },
    { path: '/audit-log', Component: AuditLogPage, role: 'admin' },
  ],
};
