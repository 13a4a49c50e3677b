import type { SharingMethod } from './textSharing';

function ignoreDismissal(error: unknown): void {
  if (!(error instanceof DOMException && error.name === 'AbortError')) throw error;
}

/** Copies `text` where the browser has no share sheet. */
export async function shareText(text: string): Promise<SharingMethod> {
  if (typeof navigator.share === 'function') {
    await navigator.share({ text }).catch(ignoreDismissal);
    return 'shareSheet';
  }
  await navigator.clipboard.writeText(text);
  return 'clipboard';
}
