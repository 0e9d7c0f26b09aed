import { useServerTimeSelector } from '../../services/serverClock';
import { getTestPhase } from './testState';

export default function useTestPhase(test) {
  return useServerTimeSelector((nowMs) => getTestPhase(test, nowMs));
}
