import {
  acceptApplicationEndpoint,
  closeOpeningEndpoint,
  declineApplicationEndpoint,
  getOpeningEndpoint,
  listApplicantsEndpoint,
  listAppliedOpeningsEndpoint,
  listPostedOpeningsEndpoint,
  listRankedOpeningsEndpoint,
  postOpeningEndpoint,
  submitApplicationEndpoint,
  withdrawApplicationEndpoint,
} from '@carrel/common/api/openings';
import { defineRoute } from '../http/route';
import { dismissApplication } from '../models/applicationClosure';
import {
  acceptApplication,
  getReceivedApplication,
  submitApplication,
} from '../models/applications';
import {
  listApplicants,
  listAppliedOpenings,
  listPostedOpenings,
  listRankedOpenings,
} from '../models/openingLists';
import { getOwnOpening, postOpening } from '../models/openings';
import { getOpeningView } from '../models/openingViews';
import { closeApplicationsJob, closeOpening } from '../tasks/closeOpenings';
import { enqueueJob } from '../tasks/jobs';

export const openingRoutes = [
  defineRoute(postOpeningEndpoint, ({ context, caller, input }) =>
    postOpening(caller, input, context.now),
  ),
  defineRoute(closeOpeningEndpoint, async ({ context, caller, input }) => {
    const opening = await getOwnOpening(caller.userId, input.openingId);
    if (opening.state === 'open') await closeOpening(context, opening.id);
  }),
  defineRoute(getOpeningEndpoint, ({ context, caller, input }) =>
    getOpeningView(caller, input.openingId, context.now),
  ),
  defineRoute(listRankedOpeningsEndpoint, ({ context, caller, input }) =>
    listRankedOpenings(caller, input.cursor, context.now),
  ),
  defineRoute(listAppliedOpeningsEndpoint, ({ context, caller, input }) =>
    listAppliedOpenings(caller, input.cursor, context.now),
  ),
  defineRoute(listPostedOpeningsEndpoint, ({ context, caller, input }) =>
    listPostedOpenings(caller, input.cursor, context.now),
  ),
  defineRoute(submitApplicationEndpoint, ({ context, caller, input }) =>
    submitApplication(context, caller, input),
  ),
  defineRoute(withdrawApplicationEndpoint, ({ context, caller, input }) =>
    dismissApplication(context, caller.userId, { ...input, studentId: caller.userId }),
  ),
  defineRoute(listApplicantsEndpoint, ({ context, caller, input }) =>
    listApplicants(caller, input, context.now),
  ),
  defineRoute(acceptApplicationEndpoint, async ({ context, caller, input }) => {
    const key = await getReceivedApplication(caller.userId, input.applicationId);
    const { connectionId, isLastSeat } = await acceptApplication(context, caller.userId, key);
    if (isLastSeat) await enqueueJob(context, closeApplicationsJob, { openingId: key.openingId });
    return { connectionId };
  }),
  defineRoute(declineApplicationEndpoint, async ({ context, caller, input }) => {
    const key = await getReceivedApplication(caller.userId, input.applicationId);
    await dismissApplication(context, caller.userId, key);
  }),
];
