import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on whatever axe rates serious or critical. The page's clock must be running. */
export async function expectAccessible(page: Page): Promise<void> {
  // react-native-web gives a dialog its role only once it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary }))
    );
  expect(findings, 'serious accessibility findings').toEqual([]);
}
