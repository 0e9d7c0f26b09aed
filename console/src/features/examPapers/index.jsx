import { IoTimerOutline } from 'react-icons/io5';

import CoverageTab from './CoverageTab';
import PaperTab from './PaperTab';
import PrizesTab from './PrizesTab';
import { EditTestPage, NewTestPage } from './TestFormPages';
import TestPage from './TestPage';
import TestsPage from './TestsPage';
import UpcomingTests from './UpcomingTests';

export default {
  navigationItems: [
    {
      path: '/tests',
      label: 'Tests',
      icon: IoTimerOutline,
      role: 'expert',
      attention: {
        countPath: '/staff/draft-test-count',
        label: 'Draft tests not yet scheduled',
        search: 'state=draft',
      },
    },
  ],
  routes: [
    { path: '/tests', Component: TestsPage, role: 'expert' },
    { path: '/tests/new', Component: NewTestPage, role: 'editor' },
    { path: '/tests/:testId/edit', Component: EditTestPage, role: 'editor' },
    { path: '/tests/:testId', Component: TestPage, role: 'expert', hasTestTabs: true },
  ],
  overviewSections: [{ Component: UpcomingTests, role: 'expert' }],
  testTabs: [
    { path: '', label: 'Paper', Component: PaperTab, role: 'expert' },
    { path: 'coverage', label: 'Syllabus coverage', Component: CoverageTab, role: 'expert' },
    { path: 'prizes', label: 'Fee and prizes', Component: PrizesTab, role: 'expert' },
  ],
};
