import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { changeAnswer } from '../stores/attemptRecord';
import { getAttemptRecord, updateAttemptRecord } from '../stores/attemptStore';
import { clearAttemptMemory } from './liveTestBuilders';
import { renderLiveTestScreen } from './renderLiveTest';

export const MAX_SYNC_INTERVAL_MS = 18_000;

export function launchApp() {
  return renderLiveTestScreen(() => null);
}

export function killApp() {
  screen.unmount();
  clearAttemptMemory();
}

export function chooseOption(questionId, choice) {
  act(() => updateAttemptRecord('test-1', changeAnswer, questionId, { choice }));
}

export function setOnline(server, isOnline) {
  server.isReachable = isOnline;
  return act(async () => onlineManager.setOnline(isOnline));
}

export function getStatus() {
  return getAttemptRecord('test-1').status;
}
