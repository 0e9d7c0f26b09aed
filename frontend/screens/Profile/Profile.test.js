import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Appearance, Switch } from 'react-native';

import { useAuthStore, useProfile } from '../../stores/authStore';
import { buildProfile } from '../../tests/builders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import DeleteAccountScreen from './DeleteAccountScreen';
import EditProfileScreen from './EditProfileScreen';
import PreferencesScreen from './PreferencesScreen';
import ProfileScreen from './ProfileScreen';
import RulesScreen from './RulesScreen';

describe('ProfileScreen', () => {
  it('shows the wallet balance', async () => {
    mockApi.onGet('/wallet').reply(200, { balanceInr: 120000 });
    renderScreen(ProfileScreen);

    expect(await screen.findByText('₹1,20,000')).toBeOnTheScreen();
  });

  it('signs out before the server answers the revocation', async () => {
    mockApi.onPost('/auth/sign-out').reply(() => new Promise(() => {}));
    renderScreen(() => (useProfile() ? <ProfileScreen /> : null));

    await userEvent.press(screen.getByRole('button', { name: /Sign out/ }));
    await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

    await waitFor(() => expect(useAuthStore.getState().token).toBeNull());
    expect(mockApi.history.post[0].headers.Authorization).toBe('Bearer token');
  });
});

describe('EditProfileScreen', () => {
  beforeEach(() => mockApi.onGet('/syllabus').reply(200, { JEE: { Physics: [] }, NEET: { Biology: [] } }));

  it('replaces the subjects when the exam changes', async () => {
    mockApi.onPatch('/me').reply(200, buildProfile());
    renderScreen(EditProfileScreen);

    await userEvent.press(await screen.findByRole('radio', { name: /NEET/ }));
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    await waitFor(() => expect(mockApi.history.patch).toHaveLength(1));
    expect(JSON.parse(mockApi.history.patch[0].data)).toMatchObject({
      targetExam: 'NEET',
      interests: ['Biology'],
    });
  });

  it('keeps the typed name when saving fails', async () => {
    mockApi.onPatch('/me').networkError();
    renderScreen(EditProfileScreen);

    await userEvent.paste(screen.getByLabelText('Display name'), 'Meera K.');
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));

    await screen.findByText(/Cannot reach Kasauti/);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Meera K.');
  });

  it('asks before discarding a change', async () => {
    renderScreen(EditProfileScreen);

    await userEvent.paste(screen.getByLabelText('Display name'), 'Meera K.');
    await userEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('PreferencesScreen', () => {
  it('switches the app to Hindi', async () => {
    mockApi.onPatch('/me').reply(200, buildProfile({ language: 'hi' }));
    renderScreen(PreferencesScreen);

    await userEvent.press(screen.getByRole('tab', { name: 'हिन्दी' }));

    expect(await screen.findByText('थीम')).toBeOnTheScreen();
  });

  it('applies the chosen theme to native controls', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    renderScreen(PreferencesScreen);

    await userEvent.press(screen.getByRole('tab', { name: 'Dark' }));
    await userEvent.press(screen.getByRole('tab', { name: 'System' }));

    expect(setColorScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
  });

  it('shows two pending changes and sends them one at a time', async () => {
    mockApi.onPatch('/me').reply(() => new Promise(() => {}));
    renderScreen(PreferencesScreen);

    fireEvent(screen.getByLabelText('Show my name on leaderboards'), 'valueChange', false);
    fireEvent(screen.getByLabelText('Show my results on my profile'), 'valueChange', true);

    await waitFor(() =>
      expect(screen.UNSAFE_getAllByType(Switch).map(({ props }) => props.value)).toEqual([false, true]),
    );
    expect(mockApi.history.patch).toHaveLength(1);
  });
});

describe('DeleteAccountScreen', () => {
  it('leads a student with a balance to the closing withdrawal', async () => {
    mockApi.onGet('/me/deletion-check').reply(200, { blockers: ['wallet_balance'], balanceInr: 51 });
    const { onNavigate } = renderScreen(DeleteAccountScreen);

    await userEvent.press(await screen.findByText('₹51 is in your wallet'));

    expect(onNavigate).toHaveBeenCalledWith({ name: 'Withdraw', params: { isClosingAccount: true } });
  });

  it('offers no withdrawal while a result can still change the balance', async () => {
    mockApi
      .onGet('/me/deletion-check')
      .reply(200, { blockers: ['unpublished_test', 'wallet_balance'], balanceInr: 51 });
    renderScreen(DeleteAccountScreen);

    await screen.findByText('Withdraw it once the items above are settled.');

    expect(screen.queryByRole('button', { name: /in your wallet/ })).toBeNull();
  });

  it('signs out after the deletion is confirmed', async () => {
    mockApi.onGet('/me/deletion-check').reply(200, { blockers: [], balanceInr: 0 });
    mockApi.onDelete('/me').reply(204);
    renderScreen(DeleteAccountScreen);
    await screen.findByText('What happens');

    await userEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
    await userEvent.press(screen.getByRole('button', { name: 'Delete' }));

    await waitFor(() => expect(useAuthStore.getState().token).toBeNull());
  });
});

describe('RulesScreen', () => {
  it('lists the requested section first', () => {
    renderScreen(RulesScreen, { params: { section: 'community' } });

    expect(screen.getAllByText(/^(Community|Fees)/)[0]).toHaveTextContent('Community');
  });

  it('explains the percentile', () => {
    renderScreen(RulesScreen);

    expect(screen.getByText(/share of participants who scored less than you/)).toBeOnTheScreen();
  });
});
