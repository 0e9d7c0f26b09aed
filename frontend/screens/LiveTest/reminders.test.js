import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createFakeServices } from '../../tests/fakeServices';
import { clearAttemptMemory, createFakeLiveTestServer, START_AT } from '../../tests/liveTestBuilders';
import { advanceTime, renderLiveTestScreen } from '../../tests/renderLiveTest';
import ReminderPrompt from './ReminderPrompt';

jest.mock('expo-crypto', () => require('../../tests/fakeExpoCrypto'));
jest.useFakeTimers();

let server;
let services;

function renderPrompt() {
  return renderLiveTestScreen(() => <ReminderPrompt test={server.test} />, { services });
}

async function renderGrantedPrompt() {
  await services.pushNotifier.register();
  const result = await renderPrompt();
  await screen.findByText('Reminder set');
  await advanceTime(0);
  return result;
}

beforeEach(() => {
  clearAttemptMemory();
  server = createFakeLiveTestServer();
  server.setTime(START_AT, -7200);
  services = createFakeServices();
});

it('explains reminders before asking for permission', async () => {
  await renderPrompt();

  expect(await screen.findByText(/Allow notifications and we will tell you/)).toBeOnTheScreen();
  expect(await services.pushNotifier.getPermissionStatus()).toBe('undetermined');
});

it('schedules both reminders once permission is granted', async () => {
  await renderPrompt();

  fireEvent.press(await screen.findByRole('button', { name: 'Remind me' }));
  await screen.findByText('Reminder set');

  const reminders = services.pushNotifier.schedule.mock.calls.map(([{ path }, delayMs]) => [
    path,
    Math.round(delayMs / 60_000),
  ]);
  expect(reminders).toEqual([
    ['tests/test-1', 60],
    ['tests/test-1/waiting-room', 110],
  ]);
});

it('schedules the reminders again on foreground', async () => {
  await renderGrantedPrompt();
  services.pushNotifier.schedule.mockClear();
  await advanceTime(1000);

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime(0);

  expect(services.pushNotifier.schedule).toHaveBeenCalledTimes(2);
});

it('stops scheduling the reminders of a test that is cancelled meanwhile', async () => {
  let finishFirstCall;
  services.pushNotifier.schedule.mockReturnValueOnce(new Promise((resolve) => (finishFirstCall = resolve)));
  const { queryClient } = await renderGrantedPrompt();

  server.test = { ...server.test, state: 'cancelled' };
  await act(() => queryClient.invalidateQueries({ queryKey: ['tests'] }));
  await advanceTime(0);
  finishFirstCall();
  await advanceTime(0);

  expect(services.pushNotifier.schedule).toHaveBeenCalledTimes(1);
});

describe('on Android', () => {
  let spies;

  function mockAndroid(apiLevel) {
    const osProperty = jest.replaceProperty(Platform, 'OS', 'android');
    const versionGetter = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    spies = { osProperty, versionGetter };
  }

  afterEach(() => {
    spies.osProperty.restore();
    spies.versionGetter.mockRestore();
  });

  it('opens the exact alarm setting from API level 34', async () => {
    mockAndroid(34);
    Linking.sendIntent.mockResolvedValueOnce();
    await renderGrantedPrompt();

    fireEvent.press(screen.getByRole('button', { name: 'Check the setting' }));

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });

  it('offers no setting at API level 33, which grants exact alarms at installation', async () => {
    mockAndroid(33);

    await renderGrantedPrompt();

    expect(screen.queryByRole('button', { name: 'Check the setting' })).toBeNull();
  });
});
