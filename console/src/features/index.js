import community from './community';
import examPapers from './examPapers';
import finance from './finance';
import liveMonitor from './liveMonitor';
import payments from './payments';
import questions from './questions';
import results from './results';
import scholarships from './scholarships';
import staff from './staff';

/**
 * @typedef {object} ConsoleFeature
 * @property {{ path: string, Component: Function, role: string }[]} [routes]
 * @property {{ path: string, label: string, icon: Function, role: string, attention?: Attention }[]} [navigationItems]
 * @property {{ path: string, label: string, Component: Function, role: string }[]} [testTabs] Tabs of a test's page.
 * @property {{ Component: Function, role: string }[]} [overviewSections]
 *
 * @typedef {object} Attention Work that waits, counted in the navigation and on the overview.
 * @property {string} countPath A route that returns `{ count }`, or a body that `getCount` reads.
 * @property {(body: object) => number} [getCount]
 * @property {string} label
 * @property {string} [search] The query string that filters the page to this work.
 */

/** @type {ConsoleFeature[]} In the order of the navigation. */
export const FEATURES = [
  examPapers,
  questions,
  liveMonitor,
  results,
  community,
  finance,
  payments,
  scholarships,
  staff,
];

export const NAVIGATION_ITEMS = FEATURES.flatMap((feature) => feature.navigationItems ?? []);
export const OVERVIEW_SECTIONS = FEATURES.flatMap((feature) => feature.overviewSections ?? []);
