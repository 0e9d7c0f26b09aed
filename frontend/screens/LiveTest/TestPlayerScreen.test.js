import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import AppText from '../../components/AppText';
import { getPaperFileName } from '../../services/paperFiles';
import { getAttemptRecord } from '../../stores/attemptStore';
import { createFakeServices } from '../../tests/fakeServices';
import {
  buildAttemptRecord,
  buildPaper,
  encryptPaper,
  clearAttemptMemory,
  createFakeLiveTestServer,
  END_AT,
} from '../../tests/liveTestBuilders';
import { mockApi } from '../../tests/mockApi';
import { advanceTime, renderLiveTestScreen, storeAttemptRecord } from '../../tests/renderLiveTest';
import TestPlayerScreen from './TestPlayerScreen';

jest.mock('expo-crypto', () => require('../../tests/fakeExpoCrypto'));
// Records every text that renders.
jest.mock('../../components/AppText', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../components/AppText').default),
}));
jest.useFakeTimers();

const MAX_SYNC_INTERVAL_MS = 18_000;
const PAPER_FILE_NAME = getPaperFileName(buildAttemptRecord().test);

async function renderPlayer({ questionCount, services } = {}) {
  clearAttemptMemory();
  const server = createFakeLiveTestServer({ questionCount });
  await storeAttemptRecord(buildAttemptRecord(server.test));
  const result = await renderLiveTestScreen(TestPlayerScreen, { services });
  await screen.findByText('Stem 1');
  return { server, ...result };
}

async function createServicesWithPaper(encryptedPaper) {
  const services = createFakeServices();
  await services.fileStore.write(PAPER_FILE_NAME, new Uint8Array(encryptedPaper));
  return services;
}

function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
}

function listRenderedTexts() {
  return AppText.mock.calls.map(([{ children }]) => children);
}

it('saves a choice on the device at once, and shows when it is synced', async () => {
  const { server } = await renderPlayer();

  pressControl(/Beta/, 'radio');
  expect(screen.getByText('Saving')).toBeVisible();
  expect(JSON.parse(await AsyncStorage.getItem('attempt:user-1:test-1')).answers.q1.choice).toBe(1);

  await advanceTime(MAX_SYNC_INTERVAL_MS);
  expect(screen.getByText('Saved')).toBeVisible();
  expect(server.listChoices()).toEqual([1]);
});

it('shows the five palette states and opens a question from the palette', async () => {
  await renderPlayer({ questionCount: 10 });
  pressControl(/Alpha/, 'radio');
  pressControl('Next');
  pressControl(/Alpha/, 'radio');
  pressControl('Clear answer');
  pressControl('Next');
  pressControl('Mark for review', 'checkbox');
  pressControl('Next');
  pressControl(/Alpha/, 'radio');
  pressControl('Mark for review', 'checkbox');

  pressControl('All questions, 2 of 10 answered');

  ['Answered', 'Not answered', 'Marked', 'Answered, marked', 'Not visited'].forEach((status, index) =>
    expect(screen.getByLabelText(`Question ${index + 1}, ${status}`)).toBeOnTheScreen(),
  );
  pressControl('Question 5, Not visited');
  expect(screen.getByText('Stem 5')).toBeOnTheScreen();
});

it('enters a signed decimal on the keypad, and counts a lone minus as skipped', async () => {
  await renderPlayer();
  pressControl('Chemistry', 'tab');
  pressControl('Next');

  pressControl('Plus or minus');
  expect(screen.getByText('0/4')).toBeOnTheScreen();
  ['7', 'Decimal point', 'Decimal point', '0', '5', 'Delete last digit'].forEach((name) =>
    pressControl(name),
  );

  expect(getAttemptRecord('test-1').answers.q4.numericValue).toBe('-7.0');
  expect(screen.getByText('1/4')).toBeOnTheScreen();
});

it('switches the language of one question only', async () => {
  await renderPlayer();

  pressControl('Show this question in हिन्दी');
  expect(screen.getByText('कथन 1')).toBeOnTheScreen();
  pressControl('Next');
  expect(screen.getByText('Stem 2')).toBeOnTheScreen();
  pressControl('Previous question');
  expect(screen.getByText('कथन 1')).toBeOnTheScreen();
});

it('shows a Hindi-only question in the English app, without a language switch', async () => {
  const paper = buildPaper();
  delete paper.questions[1].content.en;
  await renderPlayer({ services: await createServicesWithPaper(encryptPaper(paper)) });

  pressControl('Next');

  expect(screen.getByText('कथन 2')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Show this question in/ })).toBeNull();
});

it('zooms a figure', async () => {
  await renderPlayer();
  pressControl('Next');

  fireEvent.press(screen.getByLabelText(/Circuit/));

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

it('changes question on a swipe', async () => {
  await renderPlayer();

  act(() =>
    fireGestureHandler(getByGestureTestId('question-swipe'), [{ translationX: 0 }, { translationX: -120 }]),
  );

  expect(screen.getByText('Stem 2')).toBeOnTheScreen();
});

it('enlarges the text', async () => {
  await renderPlayer();

  const getFontSize = () => StyleSheet.flatten(screen.getByText('Stem 1').props.style).fontSize;
  const initialFontSize = getFontSize();

  pressControl('Larger text');

  expect(getFontSize()).toBeGreaterThan(initialFontSize);
});

it('records the time spent on each question', async () => {
  await renderPlayer();
  await advanceTime(7000);
  pressControl('Next');
  await advanceTime(3000);
  pressControl('Previous question');

  expect(getAttemptRecord('test-1').answers).toMatchObject({
    q1: { timeSpentSec: 7 },
    q2: { timeSpentSec: 3 },
  });
});

it.each([
  [600, '10 minutes left'],
  [60, '1 minute left'],
])('warns with %d seconds left', async (remainingSec, message) => {
  const { server } = await renderPlayer();
  act(() => server.setTime(END_AT, -remainingSec - 2));
  expect(screen.queryByText(message)).toBeNull();

  await advanceTime(3000);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('shows an announcement until it is dismissed', async () => {
  const { server } = await renderPlayer();
  server.response = { announcements: [{ number: 1, text: 'Take g as 10', textHi: null }] };
  await advanceTime(MAX_SYNC_INTERVAL_MS);
  expect(screen.getByText('Take g as 10')).toBeOnTheScreen();

  pressControl('Dismiss announcement');
  await advanceTime(MAX_SYNC_INTERVAL_MS);

  expect(screen.queryByText('Take g as 10')).toBeNull();
});

it('shows the offline banner when the phone is offline', async () => {
  await renderPlayer();
  act(() => onlineManager.setOnline(false));
  expect(screen.getByText('Offline – answers saved on device')).toBeOnTheScreen();
});

it('says when the phone cannot store an answer, and still syncs it', async () => {
  const { server } = await renderPlayer();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk is full'));

  pressControl(/Beta/, 'radio');
  await advanceTime(0);
  expect(screen.getByText(/could not save your answers/)).toBeOnTheScreen();

  await advanceTime(MAX_SYNC_INTERVAL_MS);
  expect(server.listChoices()).toEqual([1]);
});

it('summarises by subject before submitting', async () => {
  const { server, onNavigate } = await renderPlayer();
  pressControl(/Beta/, 'radio');

  pressControl('Submit');
  expect(screen.getByLabelText('Physics: 1 answered, 1 skipped, 0 marked')).toBeOnTheScreen();
  pressControl('Submit test');
  await advanceTime(0);

  expect([server.state, server.listChoices()]).toEqual(['submitted', [1]]);
  expect(onNavigate).toHaveBeenCalledWith({ name: 'Submitted', params: { testId: 'test-1' } });
});

it('protects the screen, and asks before Back leaves', async () => {
  const { navigationRef, services } = await renderPlayer();
  expect(services.screenProtection.enable).toHaveBeenCalled();

  act(() => navigationRef.goBack());
  expect(navigationRef.getCurrentRoute().name).toBe('Subject');
  pressControl('Leave for now');

  expect(navigationRef.getCurrentRoute().name).toBe('Previous');
  expect(services.screenProtection.disable).toHaveBeenCalled();
});

it('keeps the test going when one question fails to render', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const paper = buildPaper();
  paper.questions[1].content.en.text = [{ type: 'table' }];
  await renderPlayer({ services: await createServicesWithPaper(encryptPaper(paper)) });

  pressControl('Next');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  pressControl('Next');

  expect(screen.getByText('Stem 3')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('downloads a damaged paper again', async () => {
  await renderPlayer({ services: await createServicesWithPaper(new ArrayBuffer(64)) });

  expect(mockApi.history.get.filter(({ url }) => url.endsWith('/paper'))).toHaveLength(1);
});

it('stores no question unencrypted', async () => {
  const { queryClient, services } = await renderPlayer();

  const persistedQueries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ meta }) => meta?.persist !== false });
  const stored = [
    Buffer.from(await services.fileStore.readBytes(PAPER_FILE_NAME)).toString('latin1'),
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
    persistedQueries.map(({ state }) => state.data),
  ];
  expect(JSON.stringify(stored)).not.toContain('Stem');
});

it('re-renders only the timers on a tick', async () => {
  await renderPlayer();
  AppText.mockClear();

  await advanceTime(2 * MAX_SYNC_INTERVAL_MS);

  expect(new Set(listRenderedTexts().map((text) => text.replace(/[0-9]/g, '0')))).toEqual(
    new Set(['00:00', '00:00 on this question']),
  );
});

it('renders as much to change question in a 180-question paper as in a 10-question one', async () => {
  const renderCounts = [];
  for (const questionCount of [10, 180]) {
    await AsyncStorage.clear();
    await renderPlayer({ questionCount });
    AppText.mockClear();
    pressControl('Next');
    renderCounts.push(listRenderedTexts().length);
    screen.unmount();
  }

  expect(renderCounts[1]).toBe(renderCounts[0]);
});
