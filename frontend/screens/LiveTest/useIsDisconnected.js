import { useIsOnline } from '../../api/queryClient';
import { useAttemptStore } from '../../stores/attemptStore';

/** A network that carries no sync counts as offline too. */
export default function useIsDisconnected() {
  const isOnline = useIsOnline();
  return useAttemptStore((state) => state.hasSyncFailed) || !isOnline;
}
