import { createServerClock } from './serverClock';

const MINUTE_MS = 60_000;
const SERVER_MS = Date.parse('2027-01-10T06:00:00Z');
const END_MS = SERVER_MS + 30 * MINUTE_MS;

function createPhone() {
  const phone = { wallMs: Date.parse('2020-01-01T00:00:00Z'), monotonicMs: 500 };
  phone.launch = () =>
    createServerClock({ getWallMs: () => phone.wallMs, getMonotonicMs: () => phone.monotonicMs });
  phone.clock = phone.launch();
  phone.clock.synchronize(SERVER_MS, 0);
  return phone;
}

function changeWallClockInBackground(phone, minutes) {
  phone.clock.setInBackground(true);
  phone.wallMs += minutes * MINUTE_MS;
  phone.clock.setInBackground(false);
}

function getMinutesLeft(clock, valueName = 'estimateMs') {
  return (END_MS - clock.read()[valueName]) / MINUTE_MS;
}

it('has 20 minutes left after the phone sleeps 10 of 30', () => {
  const phone = createPhone();
  changeWallClockInBackground(phone, 10);
  expect(getMinutesLeft(phone.clock)).toBe(20);
});

it('counts background time once when the monotonic clock keeps running', () => {
  const phone = createPhone();
  phone.clock.setInBackground(true);
  phone.wallMs += 10 * MINUTE_MS;
  phone.monotonicMs += 10 * MINUTE_MS;
  expect(getMinutesLeft(phone.clock)).toBe(20);
});

it.each([-60, 60])('ignores a device clock change of %d minutes in the foreground', (minutes) => {
  const phone = createPhone();
  phone.wallMs += minutes * MINUTE_MS;
  phone.monotonicMs += MINUTE_MS;
  expect(getMinutesLeft(phone.clock)).toBe(29);
});

it('gains no time when the device clock is set back in the background', () => {
  const phone = createPhone();
  phone.clock.setInBackground(true);
  phone.monotonicMs += MINUTE_MS;
  phone.wallMs -= 60 * MINUTE_MS;
  phone.clock.setInBackground(false);
  expect(getMinutesLeft(phone.clock)).toBe(29);
});

it('keeps the lower bound when the device clock is set forward, until the server corrects the estimate', () => {
  const phone = createPhone();
  changeWallClockInBackground(phone, 60);
  expect(getMinutesLeft(phone.clock, 'lowerBoundMs')).toBe(30);

  phone.clock.synchronize(SERVER_MS + MINUTE_MS, 0);
  expect(getMinutesLeft(phone.clock)).toBe(29);
});

it.each([
  [5, 25],
  [-60, 30],
])('after a restart and a wall-clock change of %d minutes has %d left', (minutes, expectedMinutes) => {
  const phone = createPhone();
  const reading = phone.clock.read();
  phone.wallMs += minutes * MINUTE_MS;
  phone.monotonicMs = 0;

  const clock = phone.launch();
  clock.restore(reading);

  expect([getMinutesLeft(clock), getMinutesLeft(clock, 'lowerBoundMs')]).toEqual([expectedMinutes, 30]);
});

it('adds half the round trip to the estimate only', () => {
  const { clock } = createPhone();
  clock.synchronize(SERVER_MS, 800);
  expect(clock.read()).toMatchObject({ estimateMs: SERVER_MS + 400, lowerBoundMs: SERVER_MS });
});

it('prefers a synchronisation to a stored reading', () => {
  const { clock } = createPhone();
  clock.restore({ estimateMs: 0, lowerBoundMs: 0, wallMs: 0 });
  expect(getMinutesLeft(clock)).toBe(30);
});
