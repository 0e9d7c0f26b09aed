import { act, renderHook } from '@testing-library/react-native';

import useCountUp, { COUNT_UP_DURATION_MS } from './useCountUp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rises from 0 and ends exactly at the target', () => {
  const { result } = renderHook(() => useCountUp(96.41, true));
  expect(result.current).toBe(0);

  act(() => jest.advanceTimersByTime(COUNT_UP_DURATION_MS / 2));
  expect(result.current).toBeGreaterThan(0);
  expect(result.current).toBeLessThan(96.41);

  act(() => jest.advanceTimersByTime(COUNT_UP_DURATION_MS));
  expect(result.current).toBe(96.41);
});

it('returns the target at once when it is disabled', () => {
  expect(renderHook(() => useCountUp(96.41, false)).result.current).toBe(96.41);
});
