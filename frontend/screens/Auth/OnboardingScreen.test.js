import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildProfile } from '../../tests/builders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import OnboardingScreen from './OnboardingScreen';

beforeEach(async () => {
  mockApi.onGet('/syllabus').reply(200, { JEE: { Physics: [], Chemistry: [] } });
  renderScreen(OnboardingScreen);
  await screen.findByRole('radio', { name: /JEE/ });
});

it('shows an error beside each missing field', async () => {
  await userEvent.press(screen.getByRole('button', { name: 'Show my tests' }));

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your exam.')).toBeOnTheScreen();
});

it('saves the name, exam, subjects and language', async () => {
  mockApi.onPatch('/me').reply(200, buildProfile());

  await userEvent.paste(screen.getByLabelText('Display name'), 'Riya S.');
  await userEvent.press(screen.getByRole('radio', { name: /JEE/ }));
  await userEvent.press(screen.getByRole('checkbox', { name: /Chemistry/ }));
  await userEvent.press(screen.getByRole('button', { name: 'Show my tests' }));

  await waitFor(() => expect(mockApi.history.patch).toHaveLength(1));
  expect(JSON.parse(mockApi.history.patch[0].data)).toEqual({
    displayName: 'Riya S.',
    targetExam: 'JEE',
    interests: ['Physics'],
    language: 'en',
  });
});
