import { createBrowserRouter } from 'react-router';

import { FEATURES } from './features';
import ConsoleRoot from './shell/ConsoleRoot';
import { CrashPage, NotFoundPage, RoleGuard } from './shell/ErrorPages';
import OverviewPage from './shell/OverviewPage';

const testTabs = FEATURES.flatMap((feature) => feature.testTabs ?? []);

function buildRoute({ path, Component, role }) {
  return {
    path,
    element: (
      <RoleGuard role={role}>
        <Component />
      </RoleGuard>
    ),
  };
}

/** The route with `hasTestTabs` gets every feature's tabs as child routes, and as its `tabs` prop. */
function buildFeatureRoute({ hasTestTabs, ...route }) {
  if (!hasTestTabs) return buildRoute(route);
  return {
    path: route.path,
    element: (
      <RoleGuard role={route.role}>
        <route.Component tabs={testTabs} />
      </RoleGuard>
    ),
    children: testTabs.map((tab) => ({ ...buildRoute(tab), index: tab.path === '' })),
  };
}

const pageRoutes = [
  { index: true, Component: OverviewPage },
  ...FEATURES.flatMap((feature) => feature.routes ?? []).map(buildFeatureRoute),
  { path: '*', Component: NotFoundPage },
];

export const router = createBrowserRouter([
  { path: '/', Component: ConsoleRoot, children: [{ ErrorBoundary: CrashPage, children: pageRoutes }] },
]);
