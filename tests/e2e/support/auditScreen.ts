import AxeBuilder from '@axe-core/playwright';
import { findProfile, updateProfile } from '@carrel/backend/models/profiles';
import type { Language } from '@carrel/common/languages';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/runner/childProcess';
import { findOverflows } from './findOverflows';

export const LAYOUT_LANGUAGES = ['de', 'ta', 'ja', 'ar'] as const;
export const SMALL_VIEWPORT = { width: 320, height: 640 };

async function saveScreenshot(page: Page, name: string) {
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, '.local/screenshots', `${name}.png`) });
}

async function auditAccessibility(page: Page, name: string) {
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

export async function auditLayout(page: Page, name: string) {
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(findOverflows), { message: `overflow on "${name}"`, timeout: 5000 })
    .toEqual([]);
  await saveScreenshot(page, name);
}

async function switchLanguage(page: Page, userId: string, language: Language) {
  await updateProfile(userId, { language });
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}

/**
 * Checks the current screen with axe in both colour schemes and, for a member, at 320 px in four
 * languages. Saves a screenshot of each.
 */
export async function auditScreen(page: Page, name: string) {
  await auditAccessibility(page, name);
  const userId = await page.evaluate(() => localStorage.getItem('device/signedInUserId'));
  const profile = userId && (await findProfile(userId));
  if (!profile) return;

  const viewport = page.viewportSize();
  await page.setViewportSize(SMALL_VIEWPORT);
  for (const language of LAYOUT_LANGUAGES) {
    await switchLanguage(page, userId, language);
    await auditLayout(page, `${name}-${language}`);
  }
  await page.setViewportSize(viewport);
  await switchLanguage(page, userId, profile.language);
}
