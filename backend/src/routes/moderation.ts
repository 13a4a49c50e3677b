import {
  decideIdReviewEndpoint,
  decideReportEndpoint,
  getReportEndpoint,
  liftBanEndpoint,
  listAuditLogEndpoint,
  listBansEndpoint,
  listIdReviewsEndpoint,
  listModeratorsEndpoint,
  listReportsEndpoint,
  openIdReviewEndpoint,
  setModeratorEndpoint,
  translateReportEndpoint,
} from '@carrel/common/api/moderation';
import { createReportEndpoint } from '@carrel/common/api/reports';
import { defineRoute } from '../http/route';
import { listAuditLog } from '../models/auditLog';
import { liftBan, listBans } from '../models/bans';
import { decideIdReview, listPendingIdReviews, openIdReview } from '../models/idReviews';
import { listModerators, setModerator } from '../models/moderators';
import { decideReport, getReportDetails, listOpenReports } from '../models/reportQueue';
import { createReport } from '../models/reports';
import { translateReport } from '../models/reportTranslation';

export const moderationRoutes = [
  defineRoute(createReportEndpoint, ({ context, caller, input }) =>
    createReport(context, caller, input),
  ),
  defineRoute(listReportsEndpoint, ({ context, caller, input }) =>
    listOpenReports(caller.userId, input.cursor, context.now),
  ),
  defineRoute(getReportEndpoint, ({ context, caller, input }) =>
    getReportDetails({ ...input, moderatorId: caller.userId }, context.now),
  ),
  defineRoute(translateReportEndpoint, ({ context, caller, input: { reportId, language } }) =>
    translateReport(context, { reportId, moderatorId: caller.userId }, language),
  ),
  defineRoute(decideReportEndpoint, ({ context, caller, input }) =>
    decideReport(context, { ...input, moderatorId: caller.userId }),
  ),
  defineRoute(listIdReviewsEndpoint, ({ caller, input }) =>
    listPendingIdReviews(caller.userId, input.cursor),
  ),
  defineRoute(openIdReviewEndpoint, ({ context, caller, input }) =>
    openIdReview(context, { ...input, moderatorId: caller.userId }),
  ),
  defineRoute(decideIdReviewEndpoint, ({ context, caller, input }) =>
    decideIdReview(context, { ...input, moderatorId: caller.userId }),
  ),
  defineRoute(listBansEndpoint, ({ input }) => listBans(input.cursor)),
  defineRoute(liftBanEndpoint, ({ context, caller, input }) =>
    liftBan(context, caller.userId, input.userId),
  ),
  defineRoute(listModeratorsEndpoint, async () => ({ moderators: await listModerators() })),
  defineRoute(setModeratorEndpoint, ({ context, caller, input }) =>
    setModerator({ ...input, moderatorId: caller.userId }, context.now),
  ),
  defineRoute(listAuditLogEndpoint, ({ caller, input }) =>
    listAuditLog(caller.userId, input.cursor),
  ),
];
