import { create } from 'zustand';

/** The latest paper download. It outlives its screen, so a retry continues it and a full disk does not lose it. */
export const usePaperDownloadStore = create(() => ({
  testId: null,
  bytes: new Uint8Array(0),
  totalByteCount: null,
  etag: null,
  usesRanges: false,
  isInterrupted: false,
  progress: 0,
}));

export function resetPaperDownload(testId = null) {
  usePaperDownloadStore.setState({ ...usePaperDownloadStore.getInitialState(), testId });
}
