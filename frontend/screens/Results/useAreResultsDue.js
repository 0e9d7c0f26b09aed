import { useServerTimeSelector } from '../../services/serverClock';

/** Returns whether `resultsAt` has passed. An open challenge or a hold can delay publishing beyond it. */
export default function useAreResultsDue(test) {
  return useServerTimeSelector((timeMs) => timeMs >= Date.parse(test.resultsAt));
}
