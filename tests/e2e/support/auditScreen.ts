import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/runner/childProcess';

async function saveScreenshot(page: Page, name: string) {
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, '.local/screenshots', `${name}.png`) });
}

/** Checks the current screen with axe in both colour schemes, and saves screenshots of it. */
export async function auditScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS(
      'background-color',
      colorScheme === 'dark' ? 'rgb(0, 0, 0)' : 'rgb(255, 255, 255)',
    );
    await saveScreenshot(page, `${name}-${colorScheme}`);
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
    expect.soft(seriousViolations, `axe violations on "${name}" in ${colorScheme}`).toEqual([]);
  }
}
