// Replaces `requestAnimationFrame` when it loads, so it must load before that function is wrapped below.
import 'react-native-worklets';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import i18n from '../locales/i18n';
import { useAuthStore } from '../stores/authStore';
import { hideToast } from '../stores/toastStore';
import { buildProfile } from './builders';
import { mockApi } from './mockApi';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `kasauti://${path}`,
  getLinkingURL: jest.fn(() => null),
  clearInitialURL: jest.fn(),
}));
// FlashList renders no item until its container has a size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

configure({ asyncUtilTimeout: 10_000 });

// Libraries update state from their own timers, which can fire between a test's `act` scopes.
notifyManager.setNotifyFunction((notify) => act(() => notify()));
const requestUnwrappedFrame = global.requestAnimationFrame;
global.requestAnimationFrame = (callback) =>
  requestUnwrappedFrame((timestamp) => act(() => void callback(timestamp)));
// Without layout events a FlatList's batch renders no further item, so it is postponed beyond the test.
FlatList.defaultProps = { updateCellsBatchingPeriod: 3_600_000 };

beforeEach(async () => {
  mockApi.reset();
  onlineManager.setOnline(true);
  hideToast();
  await AsyncStorage.clear();
  await i18n.changeLanguage('en');
  const profile = buildProfile();
  useAuthStore.setState({ token: 'token', userId: profile.id, profile });
});
