import type { Language } from '../languages';
import { MAX_MESSAGE_LENGTH } from '../limits';
import { createRequiredTextSchema } from '../text';

export const messageBodySchema = createRequiredTextSchema(MAX_MESSAGE_LENGTH);

/** The body of a server-written message: a key under `systemMessages` in the locale catalogues. */
export type SystemMessageCode =
  | 'connected'
  | 'revealed'
  | 'callMissed'
  | 'callDeclined'
  | 'callEnded'
  | 'areaRequested'
  | 'meetupProposed'
  | 'meetupAccepted'
  | 'meetupDeclined'
  | 'meetupCancelled'
  | 'meetupCheckedIn'
  | 'bookingCreated'
  | 'bookingCancelled';

/** `connections/{connectionId}/messages/{clientId}`. Pending and failed ones are in the outbox. */
export interface Message {
  id: string;
  clientId: string;
  connectionId: string;
  senderId: string;
  kind: 'text' | 'system' | 'call';
  /** Empty after the sender's account is purged. */
  body: string;
  language: Language;
  translations: Partial<Record<Language, string>>;
  /** The label of the model that wrote `translations`. */
  modelLabel?: string | null;
  sentAt: Date;
  status: 'pending' | 'sent' | 'failed';
  /** Present on `callEnded`. */
  durationSeconds?: number;
}

export function getMessagesPath(connectionId: string): string {
  return `connections/${connectionId}/messages`;
}

type TextMessageFields = Pick<Message, 'id' | 'connectionId' | 'senderId' | 'body' | 'language'>;

/** The only document that the rules let a sender create, when `sentAt` is the server timestamp. */
export function buildTextMessage<Time>(
  { id, connectionId, senderId, body, language }: TextMessageFields,
  sentAt: Time,
) {
  return {
    id,
    clientId: id,
    connectionId,
    senderId,
    kind: 'text',
    body,
    language,
    translations: {},
    sentAt,
    status: 'sent',
  } as const;
}
