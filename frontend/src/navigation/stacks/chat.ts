import { ChatScreen } from '../../screens/chat/ChatScreen';
import { RequestsScreen } from '../../screens/chat/RequestsScreen';
import { InboxScreen } from '../../screens/inbox/InboxScreen';
import { PersonScreen } from '../../screens/matches/PersonScreen';
import type { StackDefinition } from '../routes';

export type ChatRoutes = {
  Chat: { connectionId: string };
  Requests: undefined;
  Inbox: undefined;
  Person: { userId: string };
};

export const chatStack: StackDefinition<ChatRoutes> = {
  Chat: { component: ChatScreen, path: 'chat/:connectionId' },
  Requests: { component: RequestsScreen, path: 'requests' },
  Inbox: { component: InboxScreen, path: 'inbox' },
  Person: { component: PersonScreen, path: 'person/:userId' },
};
