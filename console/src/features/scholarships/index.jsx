import { IoSchoolOutline } from 'react-icons/io5';

import ApplicantsPage from './ApplicantsPage';
import OffersPage from './OffersPage';

export default {
  navigationItems: [
    {
      path: '/scholarships',
      label: 'Scholarships',
      icon: IoSchoolOutline,
      role: 'finance',
      attention: {
        countPath: '/staff/scholarships/undecided-count',
        label: 'Scholarship applications to decide',
      },
    },
  ],
  routes: [
    { path: '/scholarships', Component: OffersPage, role: 'finance' },
    { path: '/scholarships/:offerId', Component: ApplicantsPage, role: 'finance' },
  ],
};
