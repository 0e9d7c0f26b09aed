import { callApi } from './api.js';

/** `mode` is "real", "fake" (fixed tips) or "failing". */
export function setInsightEngineMode(mode) {
  return callApi('POST', '/dev/insight-engine', { mode });
}
