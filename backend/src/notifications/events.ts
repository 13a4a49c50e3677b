import type { Connection } from '@carrel/common/entities/connection';
import type { Message } from '@carrel/common/entities/message';
import type { NoticeKind } from '@carrel/common/entities/notice';
import type { Profile } from '@carrel/common/entities/profile';
import type { BackendContext } from '../context';
import type { Mail } from './mailer';

interface MemberAction {
  connection: Connection;
  actorId: string;
}

/**
 * Payloads by event name. An event whose effects must not be lost is recorded in its transaction
 * (`runTransactionWithEvents`) and can repeat. The others are emitted after their commit.
 */
export interface DomainEvents {
  /** From a trigger: it can repeat and arrive out of order. */
  profileWritten: { userId: string; before: Profile | undefined; after: Profile | undefined };
  verificationReset: { userId: string; resetAt: Date };
  adulthoodConfirmed: { userId: string };
  /** A ban or a deletion request. Each connection has already emitted `connectionClosed`. */
  accountSuspended: { userId: string };
  userBlocked: { blockerId: string; blockedId: string };
  connectionRequested: { connection: Connection };
  connectionAccepted: { connection: Connection };
  /** Declined, withdrawn, expired, left, blocked, or ended by a suspension. It can repeat. */
  connectionClosed: { connection: Connection };
  /** From a trigger, so it can repeat. `connection` is read after the count. */
  messageCounted: { connection: Connection; message: Message; isOverRateLimit: boolean };
  revealRequested: MemberAction;
  revealWithdrawn: MemberAction;
  revealed: MemberAction;
  /** An answered call has ended. */
  callCompleted: { callId: string; memberIds: string[] };
  meetupCheckedIn: { meetupId: string; memberIds: string[] };
  coachSessionCompleted: { sessionId: string; userId: string };
  /** A call, meetup or booking step by `actorId` that the other member should hear of. */
  partnerActed: MemberAction & { kind: NoticeKind };
  /** A moderation or application result for `userId`. `causeId` identifies the case. */
  caseUpdated: { userId: string; kind: NoticeKind; causeId: string; openingId?: string };
  digestBuilt: { mail: Mail };
}

export type EventReceivers = {
  [Name in keyof DomainEvents]?: (
    context: BackendContext,
    event: DomainEvents[Name],
  ) => Promise<void>;
};

/** Runs every feature's receiver, and rejects if one of them rejects. */
export type EmitEvent = <Name extends keyof DomainEvents>(
  name: Name,
  event: DomainEvents[Name],
) => Promise<void>;
