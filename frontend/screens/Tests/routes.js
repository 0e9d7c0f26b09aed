import ExpertProfileScreen from './ExpertProfileScreen';
import TestDetailScreen from './TestDetailScreen';
import TestsScreen from './TestsScreen';

export default {
  tab: { name: 'Tests', component: TestsScreen, path: 'tests', icon: 'timer' },
  screens: [
    { name: 'TestDetail', component: TestDetailScreen, path: 'tests/:testId' },
    { name: 'ExpertProfile', component: ExpertProfileScreen, path: 'experts/:expertId' },
  ],
};
