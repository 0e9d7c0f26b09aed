import LeaderboardScreen from './LeaderboardScreen';
import ResponseSheetScreen from './ResponseSheetScreen';
import ResultDetailScreen from './ResultDetailScreen';
import ResultsScreen from './ResultsScreen';
import RevisionListScreen from './RevisionListScreen';
import SolutionsScreen from './SolutionsScreen';

export default {
  tab: { name: 'Results', component: ResultsScreen, path: 'results', icon: 'stats-chart' },
  screens: [
    { name: 'ResultDetail', component: ResultDetailScreen, path: 'results/:attemptId' },
    { name: 'Leaderboard', component: LeaderboardScreen, path: 'results/:attemptId/leaderboard' },
    { name: 'ResponseSheet', component: ResponseSheetScreen, path: 'results/:attemptId/response-sheet' },
    { name: 'Solutions', component: SolutionsScreen, path: 'results/:attemptId/solutions' },
    { name: 'RevisionList', component: RevisionListScreen, path: 'revision' },
  ],
};
