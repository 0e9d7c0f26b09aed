import { strFromU8 } from 'fflate';

import { resetPaperDownload, usePaperDownloadStore } from '../stores/paperDownloadStore';
import { apiClient } from './client';

const RANGE_BYTE_COUNT = 64 * 1024;
const IDLE_TIMEOUT_MS = 30_000;
const PARTIAL_CONTENT_STATUS = 206;

function decodeResponse(data, headers, status) {
  if (status >= 400) {
    const isJson = headers['content-type']?.includes('json');
    return isJson ? JSON.parse(strFromU8(new Uint8Array(data))) : data;
  }
  const bytes = new Uint8Array(data);
  const isPartial = status === PARTIAL_CONTENT_STATUS;
  const totalByteCount = isPartial ? Number(headers['content-range'].split('/')[1]) : bytes.length;
  return { bytes, isPartial, totalByteCount, etag: headers.etag };
}

/** Aborts when no data arrives for IDLE_TIMEOUT_MS, and never while the download is progressing. */
async function requestPaper(testId, { headers, signal, onProgress }) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  try {
    return await apiClient.get(`/tests/${testId}/paper`, {
      headers,
      responseType: 'arraybuffer',
      transformResponse: decodeResponse,
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress(event) {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortRequest, IDLE_TIMEOUT_MS);
        onProgress(event);
      },
    });
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', abortRequest);
  }
}

function buildRangeHeaders({ bytes, etag }) {
  const range = `bytes=${bytes.length}-${bytes.length + RANGE_BYTE_COUNT - 1}`;
  return etag ? { Range: range, 'If-Range': etag } : { Range: range };
}

function concatenateBytes(first, second) {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/** Returns `download` with its next range added, or with the whole file. */
async function downloadNextPart(download, signal) {
  function reportProgress({ loaded, total }) {
    const totalByteCount = download.usesRanges ? download.totalByteCount : total;
    const progress = totalByteCount ? Math.min(1, (download.bytes.length + loaded) / totalByteCount) : 0;
    usePaperDownloadStore.setState({ progress, isInterrupted: false });
  }

  const headers = download.usesRanges ? buildRangeHeaders(download) : {};
  const part = await requestPaper(download.testId, { headers, signal, onProgress: reportProgress });
  const bytes = part.isPartial ? concatenateBytes(download.bytes, part.bytes) : part.bytes;
  const { totalByteCount, etag } = part;
  const progress = bytes.length / totalByteCount;
  return { ...download, bytes, totalByteCount, etag, progress, isInterrupted: false };
}

/**
 * Returns the encrypted paper. One request is cheapest for the server, but a failed request yields none of its
 * bytes. After a network error, later calls therefore fetch ranges, and continue from the last complete one.
 */
export async function downloadPaper(testId, signal) {
  if (usePaperDownloadStore.getState().testId !== testId) resetPaperDownload(testId);
  let download = usePaperDownloadStore.getState();
  try {
    while (download.bytes.length !== download.totalByteCount) {
      download = await downloadNextPart(download, signal);
      usePaperDownloadStore.setState(download);
    }
  } catch (error) {
    const usesRanges = download.usesRanges || error.status === 0;
    if (!signal.aborted) usePaperDownloadStore.setState({ usesRanges, isInterrupted: true });
    throw error;
  }
  return download.bytes;
}
