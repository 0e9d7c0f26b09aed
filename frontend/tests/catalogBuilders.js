import { getServerTimeMs } from '../services/serverClock';

const MINUTE_MS = 60_000;

/** A ₹49 test of one hour that starts `startsInMin` from now. */
export function buildCatalogTest({ startsInMin = 120, ...overrides } = {}) {
  const getTime = (offsetMin) =>
    new Date(getServerTimeMs() + (startsInMin + offsetMin) * MINUTE_MS).toISOString();
  const band = { minPercentile: 99, prizeInr: 2000 };
  return {
    id: 'test-1',
    title: 'Full Syllabus Test 8',
    titleHi: null,
    exam: 'JEE',
    state: 'scheduled',
    languages: ['en', 'hi'],
    questionCount: 75,
    durationMin: 60,
    waitingRoomOpensAt: getTime(-10),
    startAt: getTime(0),
    endAt: getTime(60),
    resultsAt: getTime(120),
    feeInr: 49,
    marking: { correct: 4, wrong: -1, correctText: '4', wrongText: '-1' },
    maxScore: 300,
    prizeBands: [band],
    prizeProjections: [{ ...band, minParticipantCount: 100, expectedWinnerCount: 21 }],
    registeredCount: 2140,
    registration: null,
    coverage: [],
    experts: [],
    isCardPaymentAvailable: true,
    ...overrides,
  };
}

export function buildPayment(overrides) {
  return {
    id: 'payment-1',
    testId: 'test-1',
    title: 'Full Syllabus Test 8',
    titleHi: null,
    method: 'card',
    amountInr: 49,
    status: 'succeeded',
    gatewayReference: 'ch_1',
    createdAt: '2027-01-10T04:00:00Z',
    settledAt: '2027-01-10T04:01:00Z',
    refund: null,
    ...overrides,
  };
}

export function buildRefund(overrides) {
  return {
    id: 'refund-1',
    reason: 'test_cancelled',
    status: 'succeeded',
    settledAt: '2027-01-11T04:00:00Z',
    ...overrides,
  };
}

export function buildRegistration(status = 'registered', paymentOverrides = {}) {
  const payment = buildPayment(paymentOverrides);
  const isPending = status === 'pending_payment';
  return {
    id: 'registration-1',
    testId: payment.testId,
    status,
    paymentId: payment.id,
    checkoutUrl: isPending && payment.status === 'pending' ? 'https://processor.example/checkout' : null,
    expiresAt: isPending ? '2027-01-10T04:15:00Z' : null,
    payment,
  };
}
