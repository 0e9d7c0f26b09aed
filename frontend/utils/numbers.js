const MINUS_SIGN = '−';
const integerFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 0 });
const marksFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 2 });

/** 120000 -> "1,20,000" */
export function formatCount(count) {
  return integerFormat.format(count);
}

/** -1200 -> "−₹1,200" */
export function formatRupees(amountInr) {
  return `${amountInr < 0 ? MINUS_SIGN : ''}₹${formatCount(Math.abs(amountInr))}`;
}

/** 300 -> "+₹300" */
export function formatSignedRupees(amountInr) {
  return `${amountInr > 0 ? '+' : ''}${formatRupees(amountInr)}`;
}

/** -0.6667 -> "−0.67" */
export function formatMarks(marks) {
  return `${marks < 0 ? MINUS_SIGN : ''}${marksFormat.format(Math.abs(marks))}`;
}

/** 4 -> "+4" */
export function formatSignedMarks(marks) {
  return `${marks > 0 ? '+' : ''}${formatMarks(marks)}`;
}

/** 25 -> "25.00" */
export function formatPercentile(percentile) {
  return Number(percentile).toFixed(2);
}

/** 247000 -> "04:07", 8049000 -> "2:14:09". Rounds up, so "00:00" appears only when no time remains. */
export function formatCountdown(remainingMs) {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
