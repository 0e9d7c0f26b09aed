import i18n from '../locales/i18n';
import { formatAge, formatDate, formatDuration } from './dates';
import { getErrorMessage } from './labels';
import { formatCountdown, formatMarks, formatRupees } from './numbers';

it.each([
  [120000, '₹1,20,000'],
  [-49, '−₹49'],
  [0, '₹0'],
])('formats %d rupees as %s', (amountInr, expected) => {
  expect(formatRupees(amountInr)).toBe(expected);
});

it('rounds fractional marks to two decimals', () => {
  expect(formatMarks(-2 / 3)).toBe('−0.67');
});

it.each([
  [1, '00:01'],
  [-5000, '00:00'],
  [8_049_000, '2:14:09'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

it.each([
  [5, '5 min'],
  [60, '1 hour'],
  [150, '2 hours 30 min'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it('formats an age in its largest whole unit', () => {
  expect(formatAge('2027-01-10T00:00:00Z', Date.parse('2027-01-10T02:59:00Z'))).toBe('2 h');
});

it('uses Latin digits in Hindi dates', async () => {
  await i18n.changeLanguage('hi');

  expect(formatDate(new Date(2027, 0, 17, 9, 0), 'dateTime')).toMatch(/^17 \S+ 2027, सुबह\u00a09:00$/);
});

it('never shows the technical message of an unknown error', () => {
  expect(getErrorMessage(new Error('socket hang up'))).toBe('Something went wrong. Please try again.');
});
