import type { BackendContext } from '../context';
import {
  buildApplicantNotice,
  getApplicationReference,
  queryApplicationsTo,
} from '../models/applications';
import { createBatch, readQuery } from '../models/database';
import { buildOpeningClosure, findOpening, getOpenings, queryOpeningsOf } from '../models/openings';
import { enqueueJob, type Job } from './jobs';

const APPLICATION_BATCH_SIZE = 100;
const OPENING_BATCH_SIZE = 200;

/** Closes one batch of a closed opening's applications, and enqueues itself for the next. */
export const closeApplicationsJob: Job<{ openingId: string }> = {
  name: 'closeApplications',
  async run(context, { openingId }) {
    const opening = await findOpening(openingId);
    if (!opening?.noticesDueAt) return;
    const applications = await readQuery(
      queryApplicationsTo(openingId, 'pending').limit(APPLICATION_BATCH_SIZE),
    );
    // Notices precede the commit: a retry then replaces a notice instead of omitting one.
    await Promise.all(
      applications.map((key) =>
        context.emitEvent('caseUpdated', buildApplicantNotice(key, 'applicationClosed')),
      ),
    );
    const isLastBatch = applications.length < APPLICATION_BATCH_SIZE;
    const batch = createBatch();
    for (const key of applications) batch.update(getApplicationReference(key), { state: 'closed' });
    if (isLastBatch) batch.update(getOpenings().doc(openingId), { noticesDueAt: null });
    await batch.commit();
    if (!isLastBatch) await enqueueJob(context, closeApplicationsJob, { openingId });
  },
};

export async function closeOpening(context: BackendContext, openingId: string): Promise<void> {
  await getOpenings().doc(openingId).update(buildOpeningClosure(context.now));
  await enqueueJob(context, closeApplicationsJob, { openingId });
}

export async function closeOpeningsOf(context: BackendContext, professorId: string): Promise<void> {
  const openings = await readQuery(queryOpeningsOf(professorId).where('state', '==', 'open'));
  await Promise.all(openings.map(({ id }) => closeOpening(context, id)));
}

/** Covers passed deadlines, and closed openings whose job was lost. */
export async function closeDueOpenings(context: BackendContext): Promise<void> {
  const dueQuery = getOpenings().where('noticesDueAt', '<=', context.now);
  const { docs } = await dueQuery.select().limit(OPENING_BATCH_SIZE).get();
  await Promise.all(docs.map(({ id }) => closeOpening(context, id)));
}
