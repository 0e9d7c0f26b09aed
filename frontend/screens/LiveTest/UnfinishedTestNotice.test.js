import { screen } from '@testing-library/react-native';

import { clearCredentials, setTokenStorage } from '../../stores/authStore';
import { createFakeServices } from '../../tests/fakeServices';
import { clearAttemptMemory, createFakeLiveTestServer, END_AT } from '../../tests/liveTestBuilders';
import { storeAttemptRecord } from '../../tests/renderLiveTest';
import { renderWithProviders } from '../../tests/renderWithProviders';
import UnfinishedTestNotice from './UnfinishedTestNotice';

jest.mock('expo-crypto', () => require('../../tests/fakeExpoCrypto'));
jest.useFakeTimers();

async function renderAfterSignOut(secondsAfterEnd) {
  clearAttemptMemory();
  createFakeLiveTestServer().setTime(END_AT, secondsAfterEnd);
  await storeAttemptRecord();
  setTokenStorage(createFakeServices().tokenStorage);
  await clearCredentials();
  renderWithProviders(<UnfinishedTestNotice />);
}

it('asks a student who was signed out during a test to sign in again', async () => {
  await renderAfterSignOut(-600);
  expect(screen.getByText(/signed out during your test/)).toBeOnTheScreen();
});

it('shows nothing after the grace period', async () => {
  await renderAfterSignOut(120);
  expect(screen.queryByText(/signed out during your test/)).toBeNull();
});
