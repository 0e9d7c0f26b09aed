import PerformanceReportScreen from './PerformanceReportScreen';
import PredictionScreen from './PredictionScreen';

export default {
  screens: [
    { name: 'Prediction', component: PredictionScreen, path: 'results/:attemptId/prediction' },
    { name: 'PerformanceReport', component: PerformanceReportScreen, path: 'results/:attemptId/report' },
  ],
};
