import {
  decideReportEndpoint,
  getReportEndpoint,
  liftBanEndpoint,
  listAuditLogEndpoint,
  listBansEndpoint,
  listIdReviewsEndpoint,
  listModeratorsEndpoint,
  listReportsEndpoint,
  setModeratorEndpoint,
  translateReportEndpoint,
} from '@carrel/common/api/moderation';
import {
  verificationStatusEndpoint,
  withdrawIdPhotoEndpoint,
} from '@carrel/common/api/verification';
import { sendMessage } from '../chats';
import { BAN, createDecidedCase, fileReport, WARNING } from '../moderation';
import {
  APPROVAL,
  requestEmailCode,
  reviewId,
  submitIdPhoto,
  verifyByEmail,
} from '../verification';
import type { Participants } from './participants';

/** Each participant ends as the reporter and the target of one decided and one open report. */
async function exerciseReports({ student, professor, moderator, connectionId }: Participants) {
  for (const [reporter, target] of [
    [student, professor],
    [professor, student],
  ]) {
    const message = await sendMessage(target, connectionId, `Reported text by ${target.pseudonym}`);
    const report = { note: `Report note by ${reporter.pseudonym}`, messageIds: [message.id] };
    const reportId = await fileReport(reporter, target, report);
    await moderator.call(getReportEndpoint, { reportId });
    await moderator.call(translateReportEndpoint, { reportId, language: 'es' });
    await moderator.call(decideReportEndpoint, { reportId, decision: WARNING });
    await fileReport(reporter, target, report);
  }
  await moderator.call(listReportsEndpoint, {});
}

/** Each participant ends with an address claim, an unused code and a pending ID photo. */
async function exerciseVerification({ student, professor, moderator }: Participants) {
  for (const member of [student, professor]) {
    await verifyByEmail(member);
    await requestEmailCode(member);
    await submitIdPhoto(member);
    await member.call(withdrawIdPhotoEndpoint, {});
    await submitIdPhoto(member);
    await member.call(verificationStatusEndpoint, {});
  }
  await moderator.call(listIdReviewsEndpoint, {});
}

/** Uses a new member, because a ban would end the participants' connection. */
async function exerciseAccountDecisions({ moderator }: Participants) {
  const { target } = await createDecidedCase(moderator, BAN);
  const { userId } = target;
  await moderator.call(listBansEndpoint, {});
  await moderator.call(liftBanEndpoint, { userId });
  await submitIdPhoto(target);
  await reviewId(moderator, target, APPROVAL);
  await moderator.call(setModeratorEndpoint, { userId, isModerator: true });
  await moderator.call(listModeratorsEndpoint, {});
  await moderator.call(setModeratorEndpoint, { userId, isModerator: false });
  await moderator.call(listAuditLogEndpoint, {});
}

export async function exerciseModeration(participants: Participants) {
  await exerciseReports(participants);
  await exerciseVerification(participants);
  await exerciseAccountDecisions(participants);
}
