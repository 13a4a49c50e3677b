import { INBOX_MARKER_ID, type ReadMarkersById } from './preferences';

/** A key under `notices` in the locale catalogues. */
export type NoticeKind =
  | 'connectionRequested'
  | 'connectionAccepted'
  | 'messageReceived'
  | 'revealRequested'
  | 'revealed'
  | 'reportActioned'
  | 'reportDismissed'
  | 'warned'
  | 'banLifted'
  | 'verificationApproved'
  | 'verificationRejected'
  | 'verificationExpired'
  | 'callIncoming'
  | 'callMissed'
  | 'areaRequested'
  | 'meetupProposed'
  | 'meetupAccepted'
  | 'meetupDeclined'
  | 'meetupCancelled'
  | 'meetupReminder'
  | 'bookingCreated'
  | 'bookingCancelled'
  | 'bookingReminder'
  | 'applicationReceived'
  | 'applicationAccepted'
  | 'applicationClosed';

/** `notices/{id}`: read by its recipient. It holds a pseudonym at most, and never message text. */
export interface Notice {
  id: string;
  userId: string;
  kind: NoticeKind;
  actorId: string | null;
  pseudonym: string | null;
  connectionId: string | null;
  openingId: string | null;
  createdAt: Date;
  expiresAt: Date;
}

/** Opening either the inbox or the chat that a notice refers to marks it read. */
export function isNoticeUnread(notice: Notice, readMarkers: ReadMarkersById): boolean {
  return [INBOX_MARKER_ID, notice.connectionId].every((markerId) => {
    const marker = markerId === null ? undefined : readMarkers[markerId];
    return !marker || marker.readAt < notice.createdAt;
  });
}
