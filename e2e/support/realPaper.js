import { readFile } from 'node:fs/promises';

import { test } from '@playwright/test';

import { createScheduledTest } from './examPapers.js';

const REAL_DATA_DIR = process.env.REAL_DATA_DIR;
// A question's text has line breaks of its own, so a row is recognised by its subject and type.
const ROW_SEPARATOR = /\r?\n(?=\w+,(?:single|numeric),)/;

export function skipWithoutRealData() {
  test.skip(!REAL_DATA_DIR, 'REAL_DATA_DIR is unset');
}

/** Returns the last column of `row` as a choice index or a numeric string. */
function parseKey(row) {
  const key = row.split(',').at(-1).trim();
  return /^[A-D]$/.test(key) ? 'ABCD'.indexOf(key) : key;
}

/** Schedules 75 public JEE questions. Returns the test, and the `keys` that its file gives. */
export async function scheduleRealPaper() {
  const csv = await readFile(`${REAL_DATA_DIR}/questions/jee_paper_75.csv`, 'utf8');
  const liveTest = await createScheduledTest({ csv, title: 'JEE past questions', durationMin: 180 });
  return { liveTest, keys: csv.split(ROW_SEPARATOR).slice(1).map(parseKey) };
}
