const TIME_ZONE = 'Asia/Kolkata';
const DATE_OPTIONS = { timeZone: TIME_ZONE, day: 'numeric', month: 'short', year: 'numeric' };
const dateFormat = new Intl.DateTimeFormat('en-IN', DATE_OPTIONS);
const dateTimeFormat = new Intl.DateTimeFormat('en-IN', {
  ...DATE_OPTIONS,
  hour: 'numeric',
  minute: '2-digit',
});
// The sv-SE locale writes "YYYY-MM-DD HH:mm:ss", the format of Mantine's date inputs.
const inputFormat = new Intl.DateTimeFormat('sv-SE', {
  timeZone: TIME_ZONE,
  dateStyle: 'short',
  timeStyle: 'medium',
});

// Staff read and enter every time in IST, whatever their computer's time zone.

export function formatDate(time) {
  return dateFormat.format(new Date(time));
}

export function formatDateTime(time) {
  return dateTimeFormat.format(new Date(time));
}

export function convertIsoToIstInput(time) {
  return inputFormat.format(new Date(time));
}

export function convertIstInputToIso(inputValue) {
  return new Date(`${inputValue.replace(' ', 'T')}+05:30`).toISOString();
}
