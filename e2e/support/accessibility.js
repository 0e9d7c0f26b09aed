import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export async function expectNoSeriousAxeIssue(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousIssues = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousIssues, page.url()).toEqual([]);
}
