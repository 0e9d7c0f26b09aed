import { IoNewspaperOutline, IoShieldCheckmarkOutline } from 'react-icons/io5';

import CuratedPostsPage from './CuratedPostsPage';
import ModerationPage from './ModerationPage';
import SuspensionsPage from './SuspensionsPage';

export default {
  navigationItems: [
    { path: '/curated-posts', label: 'Curated posts', icon: IoNewspaperOutline, role: 'editor' },
    {
      path: '/moderation',
      label: 'Moderation',
      icon: IoShieldCheckmarkOutline,
      role: 'editor',
      attention: { countPath: '/staff/moderation-cases/count', label: 'Reported items' },
    },
  ],
  routes: [
    { path: '/curated-posts', Component: CuratedPostsPage, role: 'editor' },
    { path: '/moderation', Component: ModerationPage, role: 'editor' },
    { path: '/moderation/suspensions', Component: SuspensionsPage, role: 'editor' },
  ],
};
