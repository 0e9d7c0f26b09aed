import { StackActions } from '@react-navigation/native';
import { act, screen, userEvent } from '@testing-library/react-native';

import { anchorServerClock } from '../../services/serverClock';
import { buildPage } from '../../tests/builders';
import { buildCatalogTest, buildRegistration } from '../../tests/catalogBuilders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import TestsScreen from './TestsScreen';

jest.useFakeTimers();

function renderList(testsByFilter) {
  mockApi.onGet('/wallet').reply(200, { balanceInr: 1251 });
  mockApi.onGet('/tests').reply(({ params }) => [200, buildPage(testsByFilter[params.filter] ?? [])]);
  return renderScreen(TestsScreen);
}

beforeEach(() => anchorServerClock(new Date().toISOString(), 0));

it('acceptance 1: shows the empty message when the exam has no test', async () => {
  renderList({});

  expect(await screen.findByText('No tests scheduled for your exam yet.')).toBeOnTheScreen();
});

it('leads from the next registered test to its waiting room', async () => {
  const registered = buildCatalogTest({
    id: 'test-2',
    title: 'Sprint',
    startsInMin: 8,
    registration: buildRegistration(),
  });
  const { onNavigate } = renderList({
    all: [buildCatalogTest({ startsInMin: 5 }), registered],
    registered: [registered],
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Enter waiting room' }));

  expect(onNavigate).toHaveBeenCalledWith({ name: 'WaitingRoom', params: { testId: 'test-2' } });
  expect(screen.getAllByText('Sprint')).toHaveLength(1);
});

it('shows the fee, top prize and registered count on a card that opens the test', async () => {
  const hero = buildCatalogTest({
    id: 'test-2',
    title: 'Sprint',
    feeInr: 0,
    prizeBands: [],
    registeredCount: 3,
  });
  const { onNavigate } = renderList({ all: [hero, buildCatalogTest()] });

  await userEvent.press(await screen.findByText('Win up to ₹2,000'));

  expect(screen.getByText('₹49')).toBeOnTheScreen();
  expect(screen.getByText('2,140 registered')).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith({ name: 'TestDetail', params: { testId: 'test-1' } });
});

it('sends no request at the start while another screen covers it', async () => {
  const registered = buildCatalogTest({ startsInMin: 5, registration: buildRegistration() });
  const { navigationRef } = renderList({ all: [registered], registered: [registered] });
  await screen.findByRole('button', { name: 'Enter waiting room' });
  act(() => navigationRef.dispatch(StackActions.push('Previous')));

  await act(async () => anchorServerClock(registered.startAt, 0));

  expect(screen.getByText('Join now', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(mockApi.history.get.map(({ url }) => url)).not.toContain('/attempts');
});

it('shows no fee for a test whose registration has closed', async () => {
  renderList({ all: [buildCatalogTest({ startsInMin: -5 })] });

  await screen.findByText('Live, registration closed');

  expect(screen.queryByText('₹49')).toBeNull();
});

it('explains an empty filter', async () => {
  renderList({ all: [buildCatalogTest()] });

  await userEvent.press(await screen.findByRole('tab', { name: 'Registered' }));

  expect(await screen.findByText('You have no test coming up')).toBeOnTheScreen();
});
