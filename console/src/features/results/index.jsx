import { IoFlagOutline } from 'react-icons/io5';

import KeyChallengesPage from './KeyChallengesPage';
import ResultsTab from './ResultsTab';

export default {
  navigationItems: [
    {
      path: '/key-challenges',
      label: 'Key challenges',
      icon: IoFlagOutline,
      role: 'editor',
      attention: { countPath: '/staff/key-challenges/count', label: 'Challenged questions' },
    },
  ],
  routes: [{ path: '/key-challenges', Component: KeyChallengesPage, role: 'editor' }],
  testTabs: [{ path: 'results', label: 'Results', Component: ResultsTab, role: 'expert' }],
};
