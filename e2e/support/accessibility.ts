import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

export async function expectNoSeriousViolations(page, description) {
  // Colors in the middle of a transition would fail the contrast rule.
  await page.waitForFunction(
    () =>
      !document
        .getAnimations()
        .some((animation) => animation instanceof CSSTransition),
  );
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A rule for desktop keyboards; on a phone, the system scrolls for assistive input.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`,
      ),
    );
  expect.soft(findings, `Accessibility of ${description}`).toEqual([]);
}
