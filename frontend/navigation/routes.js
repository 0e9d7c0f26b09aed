import chatRoutes from '../screens/Chat/routes';
import communityRoutes from '../screens/Community/routes';
import forumRoutes from '../screens/Forum/routes';
import insightsRoutes from '../screens/Insights/routes';
import liveTestRoutes from '../screens/LiveTest/routes';
import notificationsRoutes from '../screens/Notifications/routes';
import paymentsRoutes from '../screens/Payments/routes';
import peopleRoutes from '../screens/People/routes';
import profileRoutes from '../screens/Profile/routes';
import resultsRoutes from '../screens/Results/routes';
import scholarshipsRoutes from '../screens/Scholarships/routes';
import testsRoutes from '../screens/Tests/routes';
import walletRoutes from '../screens/Wallet/routes';

/**
 * @typedef {object} FeatureRoutes
 * @property {{ name: string, component: Function, path?: string, options?: object }[]} screens
 * @property {{ name: string, component: Function, path: string, icon: string }} [tab]
 * @property {Function} [Background] Rendered once while a student is signed in, for app-wide effects.
 */

/** @type {FeatureRoutes[]} The order of the features is the order of their tabs. */
const FEATURES = [
  testsRoutes,
  paymentsRoutes,
  liveTestRoutes,
  resultsRoutes,
  insightsRoutes,
  walletRoutes,
  scholarshipsRoutes,
  communityRoutes,
  forumRoutes,
  peopleRoutes,
  chatRoutes,
  notificationsRoutes,
  profileRoutes,
];

export const TAB_ROUTES = FEATURES.flatMap((feature) => feature.tab ?? []);
export const STACK_ROUTES = FEATURES.flatMap((feature) => feature.screens);
export const BACKGROUND_COMPONENTS = FEATURES.flatMap((feature) => feature.Background ?? []);
