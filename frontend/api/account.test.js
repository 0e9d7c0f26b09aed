import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import ActionButton from '../components/ActionButton';
import { useAuthStore } from '../stores/authStore';
import { storeDraft } from '../stores/draftStore';
import { enqueueMessage } from '../stores/outboxStore';
import { mockApi } from '../tests/mockApi';
import { renderScreen } from '../tests/renderWithProviders';
import { useDeleteAccount } from './account';

jest.mock('expo-crypto', () => require('../tests/fakeExpoCrypto'));

function DeleteButton() {
  const deletion = useDeleteAccount();
  return <ActionButton label="Delete" onPress={() => deletion.mutate()} />;
}

async function readStoredText() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('erases drafts and unsent messages from the device with the account', async () => {
  mockApi.onDelete('/me').reply(204);
  storeDraft('post', { text: 'Private draft' });
  enqueueMessage('chat-1', { text: 'Private message' });
  expect((await readStoredText()).match(/Private/g)).toHaveLength(2);
  renderScreen(DeleteButton);

  fireEvent.press(screen.getByLabelText('Delete'));

  await waitFor(() => expect(useAuthStore.getState().token).toBeNull());
  expect(await readStoredText()).not.toContain('Private');
});

it('erases cached photos from the device with the account', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  mockApi.onDelete('/me').reply(204);
  renderScreen(DeleteButton);

  fireEvent.press(screen.getByLabelText('Delete'));

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
});
