import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Text that is fading in or out has less contrast. */
function waitForTransitions(page) {
  return page.waitForFunction(
    () => !document.getAnimations().some((animation) => 'transitionProperty' in animation),
  );
}

export async function expectNoSeriousAxeIssue(page) {
  await waitForTransitions(page);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousIssues = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(seriousIssues, page.url()).toEqual([]);
}
