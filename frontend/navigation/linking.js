import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';

import { APP_LINK_PREFIX } from '../utils/links';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

function mapNamesToPaths(routes) {
  return Object.fromEntries(
    routes.filter((route) => route.path !== undefined).map(({ name, path }) => [name, path]),
  );
}

/** Returns the latest link once, whether it launched the app or arrived during sign-in. */
function takePendingUrl() {
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

/** `initialRouteName` keeps the tabs below a linked screen, so Back always has a destination. */
export function createLinking() {
  return {
    prefixes: [APP_LINK_PREFIX, createURL('/')],
    getInitialURL: takePendingUrl,
    config: {
      initialRouteName: 'Tabs',
      screens: { Tabs: { screens: mapNamesToPaths(TAB_ROUTES) }, ...mapNamesToPaths(STACK_ROUTES) },
    },
  };
}
