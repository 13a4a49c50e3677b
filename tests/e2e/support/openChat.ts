import { expect } from '@playwright/test';
import { createChat } from '../../support/chats';
import { getText } from './actions';

/** Creates an empty chat and opens it as `alice`. */
export async function openChat(openApp) {
  const chat = await createChat();
  const page = await openApp(chat.alice, `/chat/${chat.connectionId}`);
  await expect(getText(page, "You're connected.")).toBeVisible();
  return { ...chat, page };
}
