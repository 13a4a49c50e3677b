import type { Page } from '@playwright/test';
import { getButton } from './actions';

export async function uploadPdf(page: Page, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Upload a PDF').click(),
  ]);
  await fileChooser.setFiles({ name: 'resume.pdf', mimeType: 'application/pdf', buffer });
}
