import { addMilliseconds, DAY_MS } from '@carrel/common/duration';
import { isNoticeUnread, type Notice } from '@carrel/common/entities/notice';
import type { BackendContext } from '../context';
import { getCollection, readDocument, readQuery } from '../models/database';
import { getNotices } from '../models/notices';
import { getPreferences, getReadMarkersById } from '../models/preferences';
import { findProfile } from '../models/profiles';
import { findAuthRecord } from '../models/users';
import type { Mail } from '../notifications/mailer';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import { getTranslator } from '../notifications/translator';
import { createUnsubscribeUrl } from '../notifications/unsubscribeLink';
import { logError } from '../utils/logError';

const NOTICE_BATCH_SIZE = 1000;

/** `digests/{userId}`: when the person may next be mailed. */
export const getDigestStates = () => getCollection<{ nextAllowedAt: Date }>('digests');

/** Returns null when the person wants no mail, has no confirmed address or has read everything. */
async function buildDigest(
  { settings }: BackendContext,
  userId: string,
  notices: Notice[],
): Promise<Mail | null> {
  const [preferences, profile, readMarkers, authRecord] = await Promise.all([
    readDocument(getPreferences().doc(userId)),
    findProfile(userId),
    getReadMarkersById(userId),
    findAuthRecord(userId),
  ]);
  if (!preferences?.digestEnabled || profile?.status !== 'active') return null;
  if (!authRecord?.email || !authRecord.emailVerified) return null;
  const unreadNotices = notices.filter((notice) => isNoticeUnread(notice, readMarkers));
  if (unreadNotices.length === 0) return null;

  const translate = await getTranslator(profile.language);
  const lines = unreadNotices.map(
    ({ kind, pseudonym }) => `• ${translate(`notices.${kind}`, { name: pseudonym })}`,
  );
  const unsubscribeUrl = createUnsubscribeUrl(settings, userId);
  return {
    to: authRecord.email,
    subject: translate('mail.digestSubject'),
    text: [
      lines.join('\n'),
      settings.APP_URL,
      `${translate('mail.unsubscribe')}\n${unsubscribeUrl}`,
    ].join('\n\n'),
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

async function sendDigest(context: BackendContext, userId: string): Promise<void> {
  const stateReference = getDigestStates().doc(userId);
  const dueQuery = getNotices()
    .where('userId', '==', userId)
    .where('digestDueAt', '<=', context.now);
  await runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const state = await readDocument(stateReference, transaction);
    const notices = await readQuery(dueQuery, transaction);
    const postponedUntil = state && state.nextAllowedAt > context.now ? state.nextAllowedAt : null;
    const mail = postponedUntil ? null : await buildDigest(context, userId, notices);
    for (const { id } of notices)
      transaction.update(getNotices().doc(id), { digestDueAt: postponedUntil });
    if (!mail) return;
    transaction.set(stateReference, { nextAllowedAt: addMilliseconds(context.now, DAY_MS) });
    recordEvent('digestBuilt', { mail });
  });
}

export async function sendDigests(context: BackendContext): Promise<void> {
  const notices = await readQuery(
    getNotices().where('digestDueAt', '<=', context.now).limit(NOTICE_BATCH_SIZE),
  );
  for (const userId of new Set(notices.map((notice) => notice.userId)))
    await sendDigest(context, userId).catch((error: unknown) => logError('sendDigest', error));
}
