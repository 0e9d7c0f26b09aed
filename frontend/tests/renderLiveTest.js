import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import LiveTestBackground from '../screens/LiveTest/LiveTestBackground';
import { loadAttempts, saveAttemptRecord } from '../stores/attemptStore';
import { buildAttemptRecord } from './liveTestBuilders';
import { renderScreen } from './renderWithProviders';

export async function storeAttemptRecord(record = buildAttemptRecord()) {
  await loadAttempts(record.userId);
  await saveAttemptRecord(record);
}

/** Renders a screen of the test beside the app-wide sync, and declines the offer to resume. */
export async function renderLiveTestScreen(Component, options) {
  function ScreenWithBackground(screenProps) {
    return (
      <>
        <Component {...screenProps} />
        <LiveTestBackground />
      </>
    );
  }
  const result = renderScreen(ScreenWithBackground, { params: { testId: 'test-1' }, ...options });
  await advanceTime(0);
  const declineButton = screen.queryByRole('button', { name: 'Not now' });
  if (declineButton) fireEvent.press(declineButton);
  return result;
}

/** Needs fake timers. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Replaces the platform's app state events. Returns the function that emits one. */
export function mockAppState() {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => act(async () => [...listeners].forEach((listener) => listener(state)));
}
