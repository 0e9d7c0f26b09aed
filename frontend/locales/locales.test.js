import openApiDocument from '../../backend/openapi.json';
import { RESOURCES } from './i18n';

const { existsSync, readdirSync } = require('node:fs');
const { join } = require('node:path');

const CONSOLE_FEATURES_DIRECTORY = join(__dirname, '../../console/src/features');

function flattenEntries(value, path = []) {
  if (typeof value === 'string') return [[path.join('.'), value]];
  return Object.entries(value).flatMap(([key, child]) => flattenEntries(child, [...path, key]));
}

/** English may spell out a count of one, so `count` is not compared. */
function listPlaceholders(text) {
  const names = [...text.matchAll(/{{\s*(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

function mapKeysToPlaceholders(language) {
  return Object.fromEntries(
    flattenEntries(RESOURCES[language]).map(([key, text]) => [key, listPlaceholders(text)]),
  );
}

function listConsoleErrorCodes() {
  return readdirSync(CONSOLE_FEATURES_DIRECTORY)
    .map((feature) => join(CONSOLE_FEATURES_DIRECTORY, feature, 'errors.js'))
    .filter((path) => existsSync(path))
    .flatMap((path) => Object.keys(require(path).default));
}

it('has the same keys and placeholders in English and Hindi', () => {
  expect(mapKeysToPlaceholders('hi')).toEqual(mapKeysToPlaceholders('en'));
});

it('words every server error code in the app or in the console', () => {
  const appCodes = Object.values(RESOURCES.en).flatMap((namespace) => Object.keys(namespace.errors ?? {}));
  const wordedCodes = [...appCodes, ...listConsoleErrorCodes()];

  expect(openApiDocument['x-error-codes'].filter((code) => !wordedCodes.includes(code))).toEqual([]);
});
