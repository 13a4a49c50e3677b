import {
  confirmEmailCodeEndpoint,
  sendEmailCodeEndpoint,
  submitIdPhotoEndpoint,
  verificationStatusEndpoint,
  withdrawIdPhotoEndpoint,
} from '@carrel/common/api/verification';
import { defineRoute } from '../http/route';
import { listTrustedDomains } from '../models/emailDomains';
import { confirmEmailCode, createEmailCode } from '../models/emailVerification';
import { discardIdRequest, findIdRequest, submitIdPhoto } from '../models/idRequests';
import { getTranslator } from '../notifications/translator';
import { enqueueJob } from '../tasks/jobs';
import { sendMailJob } from '../tasks/sendMail';

export const verificationRoutes = [
  defineRoute(verificationStatusEndpoint, async ({ caller: { userId, universityId } }) => {
    const request = await findIdRequest(userId);
    return {
      emailDomains: universityId === null ? [] : await listTrustedDomains(universityId),
      isReviewPending: request?.state === 'pending',
      rejection: request?.rejection ?? null,
    };
  }),
  defineRoute(sendEmailCodeEndpoint, async ({ context, caller, input }) => {
    const code = await createEmailCode(context, caller, input.email);
    const translate = await getTranslator(caller.language);
    await enqueueJob(context, sendMailJob, {
      to: input.email,
      subject: translate('mail.verificationSubject'),
      text: `${code}\n\n${translate('mail.verificationBody')}`,
    });
  }),
  defineRoute(confirmEmailCodeEndpoint, ({ context, caller, input }) =>
    confirmEmailCode(context, caller.userId, input.code),
  ),
  defineRoute(submitIdPhotoEndpoint, ({ context, caller, input }) =>
    submitIdPhoto(context, caller.userId, input.photoBase64),
  ),
  defineRoute(withdrawIdPhotoEndpoint, ({ caller }) => discardIdRequest(caller.userId)),
];
