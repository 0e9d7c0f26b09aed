import { useApiQuery } from '../api/queries';

const REFRESH_INTERVAL_MS = 60_000;

export default function useAttentionCount({ countPath }) {
  return useApiQuery(countPath, { refetchInterval: REFRESH_INTERVAL_MS, select: (body) => body.count });
}
