import { screen } from '@testing-library/react-native';

import { mockApi } from '../tests/mockApi';
import { renderScreen } from '../tests/renderWithProviders';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

jest.mock('expo-crypto', () => require('../tests/fakeExpoCrypto'));

const ROUTES = [...TAB_ROUTES, ...STACK_ROUTES];
const SCREENS_WITHOUT_REQUIRED_DATA = [
  'Profile',
  'Preferences',
  'Rules',
  'NotificationSettings',
  'ComposePost',
  'AskQuestion',
  'Search',
];
// These read a stored attempt instead of the server. The live-test suites render them.
const SCREENS_WITH_STORED_DATA = ['TestPlayer', 'Submitted'];
const SCREENS_WITHOUT_RETRY = [...SCREENS_WITHOUT_REQUIRED_DATA, ...SCREENS_WITH_STORED_DATA];

/** "tests/:testId" -> { testId: "id-1" } */
function buildParams(path) {
  const names = path.split('/').filter((segment) => segment.startsWith(':'));
  return names.length > 0 ? Object.fromEntries(names.map((name) => [name.slice(1), 'id-1'])) : undefined;
}

beforeEach(() => {
  jest.useFakeTimers();
  mockApi.onAny().networkError();
});

afterEach(() => jest.useRealTimers());

it('gives each screen its own name and path', () => {
  expect(new Set(ROUTES.map(({ name }) => name)).size).toBe(ROUTES.length);
  expect(new Set(ROUTES.map(({ path }) => path)).size).toBe(ROUTES.length);
});

describe('when opened by a link while the server is unreachable', () => {
  it.each(ROUTES.filter(({ name }) => SCREENS_WITHOUT_REQUIRED_DATA.includes(name)))(
    '$name shows its controls',
    async ({ component, path }) => {
      renderScreen(component, { params: buildParams(path) });

      expect(await screen.findAllByRole('button')).not.toHaveLength(0);
    },
  );

  it.each(ROUTES.filter(({ name }) => !SCREENS_WITHOUT_RETRY.includes(name)))(
    '$name offers Retry',
    async ({ component, path }) => {
      renderScreen(component, { params: buildParams(path) });

      expect(await screen.findAllByRole('button', { name: 'Retry' })).not.toHaveLength(0);
    },
  );
});
