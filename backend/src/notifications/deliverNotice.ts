import { addMilliseconds, DAY_MS, HOUR_MS } from '@carrel/common/duration';
import type { Notice } from '@carrel/common/entities/notice';
import { FieldValue } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { readDocument } from '../models/database';
import { getNotices } from '../models/notices';
import { getPreferences } from '../models/preferences';
import { findProfile } from '../models/profiles';
import { logError } from '../utils/logError';
import { getTranslator } from './translator';

const NOTICE_LIFETIME_MS = 30 * DAY_MS;
const DIGEST_DELAY_MS = HOUR_MS;

type NoticeDraft = Pick<Notice, 'userId' | 'kind'> &
  Partial<Pick<Notice, 'actorId' | 'pseudonym' | 'connectionId' | 'openingId' | 'createdAt'>> & {
    /** A later notice with the same recipient, kind and cause replaces the earlier one. */
    causeId: string;
  };

export function getNoticeId({ userId, kind, causeId }: NoticeDraft): string {
  return `${userId}_${kind}_${causeId}`;
}

async function storeNotice({ now }: BackendContext, draft: NoticeDraft): Promise<void> {
  const id = getNoticeId(draft);
  await getNotices()
    .doc(id)
    .set({
      id,
      userId: draft.userId,
      kind: draft.kind,
      actorId: draft.actorId ?? null,
      pseudonym: draft.pseudonym ?? null,
      connectionId: draft.connectionId ?? null,
      openingId: draft.openingId ?? null,
      createdAt: draft.createdAt ?? FieldValue.serverTimestamp(),
      expiresAt: addMilliseconds(now, NOTICE_LIFETIME_MS),
      digestDueAt: addMilliseconds(now, DIGEST_DELAY_MS),
    });
}

async function pushNotice(
  { pushChannel }: BackendContext,
  { userId, kind, pseudonym }: NoticeDraft,
) {
  if (!pushChannel) return;
  const [preferences, profile] = await Promise.all([
    readDocument(getPreferences().doc(userId)),
    findProfile(userId),
  ]);
  if (!preferences?.pushEnabled || profile?.status !== 'active') return;
  const translate = await getTranslator(profile.language);
  await pushChannel.send(userId, 'Carrel', translate(`notices.${kind}`, { name: pseudonym }));
}

/** Rejects if the inbox item cannot be stored. A push failure is only logged. */
export async function deliverNotice(context: BackendContext, draft: NoticeDraft): Promise<void> {
  // A ringing call is over before anyone opens the inbox, so it is only pushed.
  if (draft.kind !== 'callIncoming') await storeNotice(context, draft);
  await pushNotice(context, draft).catch((error: unknown) => logError('pushNotice', error));
}
