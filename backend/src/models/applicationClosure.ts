import { ApiError } from '@carrel/common/api/endpoint';
import type { Query } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { runTransactionWithEvents } from '../notifications/pendingEvents';
import {
  buildApplicantNotice,
  findApplication,
  getApplicationReference,
  queryApplicationsBy,
  type Application,
  type ApplicationKey,
} from './applications';
import { readQuery } from './database';

/**
 * Withdraws a pending application if `actorId` is its student, and declines it if `actorId` is its
 * professor. Returns the previous state, or undefined if `actorId` has no such application.
 */
function closeIfPending(context: BackendContext, actorId: string, key: ApplicationKey) {
  const state = actorId === key.studentId ? 'withdrawn' : 'closed';
  return runTransactionWithEvents(context, async (transaction, recordEvent) => {
    const application = await findApplication(key, transaction);
    if (application?.studentId !== actorId && application?.professorId !== actorId)
      return undefined;
    if (application.state === 'pending') {
      transaction.update(getApplicationReference(key), { state });
      if (state === 'closed')
        recordEvent('caseUpdated', buildApplicantNotice(key, 'applicationClosed'));
    }
    return application.state;
  });
}

export async function dismissApplication(
  context: BackendContext,
  actorId: string,
  key: ApplicationKey,
): Promise<void> {
  const previousState = await closeIfPending(context, actorId, key);
  if (!previousState) throw new ApiError('not_found');
  if (previousState === 'accepted') throw new ApiError('request_closed');
}

async function closeAllPending(
  context: BackendContext,
  actorId: string,
  query: Query<Application>,
) {
  const applications = await readQuery(query.where('state', '==', 'pending'));
  await Promise.all(applications.map((key) => closeIfPending(context, actorId, key)));
}

export function withdrawAllApplications(context: BackendContext, studentId: string) {
  return closeAllPending(context, studentId, queryApplicationsBy(studentId));
}

/** After `actorId` ends contact, accepting an older application must not reopen the chat. */
export async function closeApplicationsBetween(
  context: BackendContext,
  actorId: string,
  partnerId: string,
): Promise<void> {
  const queries = [
    queryApplicationsBy(actorId).where('professorId', '==', partnerId),
    queryApplicationsBy(partnerId).where('professorId', '==', actorId),
  ];
  await Promise.all(queries.map((query) => closeAllPending(context, actorId, query)));
}
