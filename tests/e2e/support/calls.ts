import { expect, type Page } from '@playwright/test';
import { getButton } from './actions';

export const MEDIA_PERMISSIONS = { permissions: ['microphone', 'camera'] };

export async function placeCall(page: Page, mode: 'Voice call' | 'Video call') {
  await getButton(page, 'Call').click();
  await getButton(page, mode).click();
}

export function getCallScreen(page: Page) {
  return page.getByRole('dialog', { name: /^(Voice|Video) call$/ });
}

export function getCameraPreview(page: Page) {
  return page.getByTestId('own-tile').locator('video');
}

export async function waitForCameraPreview(page: Page) {
  await expect(getCameraPreview(page)).not.toHaveJSProperty('videoWidth', 0);
}

/** The status becomes a timer once the transport has connected. */
export async function waitUntilConnected(page: Page) {
  await expect(page.getByTestId('call-status')).toHaveText(/\d:\d\d/);
}
