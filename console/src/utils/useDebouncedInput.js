import { useDebouncedValue } from '@mantine/hooks';

const DEBOUNCE_MS = 300;

/** Returns `value` once typing has paused, for a search or a preview. */
export default function useDebouncedInput(value) {
  return useDebouncedValue(value, DEBOUNCE_MS)[0];
}
