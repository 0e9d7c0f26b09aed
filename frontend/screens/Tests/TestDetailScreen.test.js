import { screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '../../tests/builders';
import { buildCatalogTest, buildRefund, buildRegistration } from '../../tests/catalogBuilders';
import { clearAttemptMemory } from '../../tests/liveTestBuilders';
import { mockApi } from '../../tests/mockApi';
import { storeAttemptRecord } from '../../tests/renderLiveTest';
import { renderScreen } from '../../tests/renderWithProviders';
import ExpertProfileScreen from './ExpertProfileScreen';
import TestDetailScreen from './TestDetailScreen';

const EXPERT = {
  id: 'expert-1',
  displayName: 'Sample Author',
  credentials: 'MSc Physics',
  subjects: ['Physics'],
  questionCount: 25,
};
const WAITING_ROOM = { name: 'WaitingRoom', params: { testId: 'test-1' } };
const RESULT = { name: 'ResultDetail', params: { attemptId: 'attempt-1' } };

function renderDetail(overrides, attemptState) {
  mockApi.onGet('/tests/test-1').reply(200, buildCatalogTest(overrides));
  mockApi
    .onGet('/attempts')
    .reply(200, buildPage(attemptState ? [{ id: 'attempt-1', state: attemptState }] : []));
  return renderScreen(TestDetailScreen, { params: { testId: 'test-1' } });
}

beforeEach(clearAttemptMemory);

it.each([
  ['Enter waiting room', 5, null, WAITING_ROOM],
  ['Join now', -5, null, WAITING_ROOM],
  ['Resume test', -5, 'in_progress', WAITING_ROOM],
  ['View result', -5, 'submitted', RESULT],
  ['View result', -90, 'evaluated', RESULT],
])(
  'offers "%s" at startsInMin=%i with attempt state %s',
  async (label, startsInMin, attemptState, destination) => {
    const { onNavigate } = renderDetail({ startsInMin, registration: buildRegistration() }, attemptState);

    await userEvent.press(await screen.findByRole('button', { name: label }));

    expect(onNavigate).toHaveBeenCalledWith(destination);
  },
);

it('offers the attempt that is running on this phone although the clock says that it has ended', async () => {
  await storeAttemptRecord();

  renderDetail({ startsInMin: -90, registration: buildRegistration() });

  expect(await screen.findByRole('button', { name: 'Resume test' })).toBeOnTheScreen();
});

it('offers a reminder to a registered student', async () => {
  renderDetail({ startsInMin: 120, registration: buildRegistration() });

  expect(await screen.findByRole('button', { name: 'Remind me' })).toBeOnTheScreen();
});

it('offers no payment once the test has started', async () => {
  renderDetail({ startsInMin: -1 });

  expect(await screen.findByText('Registration closed when this test started.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pay and register' })).toBeNull();
});

it('tells a no-show that they have no rank', async () => {
  renderDetail({ startsInMin: -90, registration: buildRegistration() });

  expect(await screen.findByText(/You did not take this test/)).toBeOnTheScreen();
});

it('shows the reason and the refund of a cancelled test', async () => {
  const registration = buildRegistration('refunded', { refund: buildRefund() });
  renderDetail({ state: 'cancelled', cancellationReason: 'Power cut', registration });

  expect(await screen.findByText('This test was cancelled: Power cut')).toBeOnTheScreen();
  expect(screen.getByText('₹49 to your card')).toBeOnTheScreen();
});

it('says how many students a prize band needs', async () => {
  renderDetail({ registeredCount: 40 });

  expect(await screen.findByText('needs 100 students')).toBeOnTheScreen();
});

it('counts only the scholarships with a free seat that are open when the results publish', async () => {
  const offer = {
    id: 'offer-1',
    minPercentile: 90,
    minTests: 3,
    seats: 5,
    awardedCount: 4,
    closesAt: '2999-01-01T00:00:00Z',
  };
  const closingOffer = { ...offer, id: 'offer-2', minPercentile: 50, closesAt: buildCatalogTest().startAt };
  const fullOffer = { ...offer, id: 'offer-3', minPercentile: 60, awardedCount: 5 };
  mockApi.onGet('/scholarships').reply(200, buildPage([offer, closingOffer, fullOffer]));
  renderDetail();

  expect(await screen.findByText('Counts toward 1 scholarship')).toBeOnTheScreen();
  expect(screen.getByText('From 90 percentile and 3 tests')).toBeOnTheScreen();
});

it('shows fractional marks exactly', async () => {
  renderDetail({ marking: { correct: 2, wrong: -2 / 3, correctText: '2', wrongText: '-2/3' } });

  expect(await screen.findByText('−2/3')).toBeOnTheScreen();
});

it('expands a subject into its units', async () => {
  const units = [
    { name: 'Kinematics', questionCount: 2 },
    { name: 'Optics', questionCount: 0 },
  ];
  renderDetail({ coverage: [{ subject: 'Physics', questionCount: 2, coveredUnitCount: 1, units }] });

  await userEvent.press(await screen.findByText('Physics'));

  expect(screen.getByText('Optics')).toBeOnTheScreen();
  expect(screen.getByText('Not included')).toBeOnTheScreen();
});

it('shares a link to the test', async () => {
  const { services } = renderDetail();

  await userEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('http://api.test/links/tests/test-1'),
  );
});

it('opens the profile of an author', async () => {
  const { onNavigate } = renderDetail({ experts: [EXPERT] });

  await userEvent.press(await screen.findByText('25 questions · MSc Physics'));

  expect(onNavigate).toHaveBeenCalledWith({ name: 'ExpertProfile', params: { expertId: 'expert-1' } });
});

it("shows an expert's biography and opens their tests", async () => {
  const profile = {
    ...EXPERT,
    biography: 'Teaches mechanics.',
    testCount: 1,
    recentTests: [buildCatalogTest()],
  };
  mockApi.onGet('/experts/expert-1').reply(200, profile);
  const { onNavigate } = renderScreen(ExpertProfileScreen, { params: { expertId: 'expert-1' } });

  await userEvent.press(await screen.findByText('Full Syllabus Test 8'));

  expect(screen.getByText('Teaches mechanics.')).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith({ name: 'TestDetail', params: { testId: 'test-1' } });
});
