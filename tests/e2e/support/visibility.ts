import type { Page } from '@playwright/test';

/** Sends the app to the background or brings it back. Headless pages are otherwise always visible. */
export function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
