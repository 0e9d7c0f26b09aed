import { TextInput } from '@mantine/core';

import { convertIsoToIstInput, convertIstInputToIso } from '../../utils/dates';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;
const TIME_INPUT_PATTERN = /^20[0-9]{2}-[0-9]{2}-[0-9]{2}T[0-9]{2}:[0-9]{2}$/;

/** An ISO string or epoch milliseconds -> "2027-01-17T09:00" */
export function formatTimeInput(time) {
  return convertIsoToIstInput(time).replace(' ', 'T').slice(0, -':00'.length);
}

/** Returns epoch milliseconds, or NaN for an incomplete value. */
export function parseTimeInput(value) {
  return TIME_INPUT_PATTERN.test(value) ? Date.parse(convertIstInputToIso(value)) : NaN;
}

export function validateTimeInput(value) {
  return Number.isNaN(parseTimeInput(value)) ? 'Enter a date and a time.' : null;
}

export default function IstTimeInput({ label, ...inputProps }) {
  return <TextInput type="datetime-local" label={`${label} (IST)`} max="2099-12-31T23:59" {...inputProps} />;
}
