import { anchorServerClock, getServerTimeMs } from '../services/serverClock';
import { mockApi } from '../tests/mockApi';
import { sendTimedRequest } from './time';

jest.useFakeTimers();

const ANCHORED_TIME = '2027-01-10T06:10:00Z';
const RESPONSE_TIME = '2027-01-10T06:00:00Z';

it.each([
  [0, RESPONSE_TIME],
  [600_000, ANCHORED_TIME],
])('after sleeping %d ms during a request reads %s', async (sleepMs, expectedTime) => {
  anchorServerClock(ANCHORED_TIME, 0);
  mockApi.onGet('/time').reply(() => {
    jest.setSystemTime(Date.now() + sleepMs);
    return [200, { now: RESPONSE_TIME }];
  });

  await sendTimedRequest({ url: '/time' });

  expect(getServerTimeMs()).toBe(Date.parse(expectedTime));
});
