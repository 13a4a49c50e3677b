import { expect } from '@playwright/test';
import type { ReceivedMail } from '../../../dev/runner/mailInbox';
import { addresses } from '../../support/addresses';

async function findLatestMail(recipient: string) {
  const messages: ReceivedMail[] = await (await fetch(`${addresses.inboxUrl}/messages`)).json();
  return messages.find(({ to }) => to === recipient);
}

export async function waitForMail(recipient: string) {
  await expect.poll(() => findLatestMail(recipient)).toBeDefined();
  return (await findLatestMail(recipient)) as ReceivedMail;
}
