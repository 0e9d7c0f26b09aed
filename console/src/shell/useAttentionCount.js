import { useApiQuery } from '../api/queries';

const REFRESH_INTERVAL_MS = 60_000;

export default function useAttentionCount({ countPath, getCount = (body) => body.count }) {
  return useApiQuery(countPath, { refetchInterval: REFRESH_INTERVAL_MS, select: getCount });
}
