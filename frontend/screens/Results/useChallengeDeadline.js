import { useServerTimeSelector } from '../../services/serverClock';

/**
 * Returns the time before which a challenge must be sent, or null once challenges have closed.
 * Publishing at `resultsAt` also closes them, so a later `challengeDeadline` applies only after that time.
 */
export default function useChallengeDeadline({ test, challengeDeadline }) {
  const deadlines = challengeDeadline ? [test.resultsAt, challengeDeadline] : [];
  return useServerTimeSelector((timeMs) => deadlines.find((time) => timeMs < Date.parse(time)) ?? null);
}
