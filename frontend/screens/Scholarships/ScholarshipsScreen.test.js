import { screen, userEvent } from '@testing-library/react-native';

import { buildErrorBody, buildPage } from '../../tests/builders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import ScholarshipsScreen from './ScholarshipsScreen';

const OFFER = {
  id: 'offer-1',
  institution: 'Sample College',
  benefit: 'Free tuition',
  minPercentile: 90,
  minTests: 3,
  seats: 5,
  awardedCount: 0,
  closesAt: '2027-02-01T00:00:00Z',
  bestPercentile: 92,
  testCount: 3,
  isEligible: true,
  applicationStatus: null,
};

function renderOffer(overrides) {
  mockApi.onGet('/scholarships').reply(200, buildPage([{ ...OFFER, ...overrides }]));
  renderScreen(ScholarshipsScreen);
}

it('shows progress instead of Apply to a student who is not eligible', async () => {
  renderOffer({ testCount: 2, isEligible: false });

  await screen.findByText('2 of 3 tests');

  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
});

it('offers no Apply when every seat is awarded', async () => {
  renderOffer({ awardedCount: 5 });

  await screen.findByText('5 seats awarded');

  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
});

it('explains a refused application', async () => {
  mockApi.onPost('/scholarships/offer-1/applications').reply(409, buildErrorBody('scholarship_closed'));
  renderOffer();

  await userEvent.press(await screen.findByRole('button', { name: 'Apply' }));
  await userEvent.press(screen.getByRole('button', { name: 'Send application' }));

  expect(await screen.findByText('Applications for this scholarship have closed.')).toBeOnTheScreen();
});

it('lists applications with their status', async () => {
  const application = {
    id: 'application-1',
    offer: OFFER,
    status: 'awarded',
    createdAt: '2027-01-05T00:00:00Z',
  };
  mockApi.onGet('/scholarship-applications').reply(200, buildPage([application]));

  renderScreen(ScholarshipsScreen, { params: { section: 'applications' } });

  expect(await screen.findByText('Awarded')).toBeOnTheScreen();
});
