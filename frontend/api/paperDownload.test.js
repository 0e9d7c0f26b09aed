import { resetPaperDownload, usePaperDownloadStore } from '../stores/paperDownloadStore';
import { buildErrorBody } from '../tests/builders';
import { mockApi } from '../tests/mockApi';
import { downloadPaper } from './paperDownload';

jest.useFakeTimers();

const PAPER_PATH = '/tests/test-1/paper';
const PAPER = Uint8Array.from({ length: 150_000 }, (_, index) => index % 251);

function startDownload(signal = new AbortController().signal) {
  return downloadPaper('test-1', signal);
}

function replyWithRange({ headers }) {
  const [first, last] = headers.Range.match(/[0-9]+/g).map(Number);
  const bytes = PAPER.slice(first, last + 1);
  const contentRange = `bytes ${first}-${first + bytes.length - 1}/${PAPER.length}`;
  return [206, bytes.buffer, { 'content-range': contentRange, etag: '"first"' }];
}

/** Holds the request open until it is aborted. Its `finish` sends the whole paper. */
function holdRequest() {
  const request = {};
  mockApi.onGet(PAPER_PATH).replyOnce(
    (config) =>
      new Promise((resolve, reject) => {
        request.config = config;
        request.finish = () => resolve([200, PAPER.buffer]);
        config.signal.addEventListener('abort', () => reject(new Error('canceled')));
      }),
  );
  return request;
}

/** Leaves the download with its first range received. */
async function interruptAfterFirstRange() {
  mockApi.onGet(PAPER_PATH).networkErrorOnce();
  mockApi.onGet(PAPER_PATH).replyOnce(replyWithRange);
  mockApi.onGet(PAPER_PATH).networkErrorOnce();
  await expect(startDownload()).rejects.toMatchObject({ isTransient: true });
  await expect(startDownload()).rejects.toMatchObject({ isTransient: true });
  mockApi.resetHistory();
}

function listRangeHeaders() {
  return mockApi.history.get.map(({ headers }) => [headers.Range, headers['If-Range']]);
}

beforeEach(() => resetPaperDownload());

it('downloads in one request without a range on a working network', async () => {
  mockApi.onGet(PAPER_PATH).reply(200, PAPER.buffer);

  expect(await startDownload()).toHaveLength(PAPER.length);
  expect(listRangeHeaders()).toEqual([[undefined, undefined]]);
});

it('continues an interrupted download from the last complete range', async () => {
  await interruptAfterFirstRange();
  mockApi.onGet(PAPER_PATH).reply(replyWithRange);

  expect(Buffer.from(await startDownload()).equals(PAPER)).toBe(true);
  expect(listRangeHeaders()).toEqual([
    ['bytes=65536-131071', '"first"'],
    ['bytes=131072-196607', '"first"'],
  ]);
});

it('reports the progress of an interrupted download', async () => {
  await interruptAfterFirstRange();

  expect(usePaperDownloadStore.getState()).toMatchObject({ isInterrupted: true, progress: 65_536 / 150_000 });
});

it('discards its ranges when the server sends a whole file instead', async () => {
  await interruptAfterFirstRange();
  mockApi.onGet(PAPER_PATH).reply(200, Uint8Array.of(7, 8, 9).buffer, { etag: '"second"' });

  expect([...(await startDownload())]).toEqual([7, 8, 9]);
});

it('adds no range requests to the load of a busy server', async () => {
  const errorBody = Uint8Array.from(Buffer.from(JSON.stringify(buildErrorBody('service_unavailable'))));
  mockApi.onGet(PAPER_PATH).replyOnce(503, errorBody.buffer, { 'content-type': 'application/json' });
  mockApi.onGet(PAPER_PATH).replyOnce(200, PAPER.buffer);

  await expect(startDownload()).rejects.toMatchObject({ code: 'service_unavailable' });
  await startDownload();

  expect(listRangeHeaders().flat().filter(Boolean)).toEqual([]);
});

it('completes a download that progresses for 20 minutes', async () => {
  const request = holdRequest();
  const download = startDownload();

  for (let step = 1; step <= 60; step += 1) {
    await jest.advanceTimersByTimeAsync(20_000);
    request.config.onDownloadProgress({ loaded: step * 2500, total: PAPER.length });
  }
  request.finish();

  expect(await download).toHaveLength(PAPER.length);
  expect(request.config.timeout).toBe(0);
});

it('aborts a request that receives nothing for 30 seconds', async () => {
  holdRequest();
  const outcome = startDownload().catch((error) => error);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await outcome).toMatchObject({ isTransient: true });
});

it('aborts the request when its caller does, without marking the download as interrupted', async () => {
  const request = holdRequest();
  const controller = new AbortController();
  const outcome = startDownload(controller.signal).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);

  controller.abort();
  await outcome;

  expect(request.config.signal.aborted).toBe(true);
  expect(usePaperDownloadStore.getState().isInterrupted).toBe(false);
});
