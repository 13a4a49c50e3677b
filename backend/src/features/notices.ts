import { getNotices } from '../models/notices';
import { noticeReceivers } from '../notifications/noticeReceivers';
import { defineDocumentSource, defineQuerySource } from '../personalData/source';
import { unsubscribeRoutes } from '../routes/unsubscribe';
import { enqueueJob } from '../tasks/jobs';
import {
  requestAddressConfirmation,
  sendAddressConfirmationJob,
} from '../tasks/sendAddressConfirmation';
import { getDigestStates, sendDigests } from '../tasks/sendDigests';
import { sendMailJob } from '../tasks/sendMail';
import type { Feature } from './feature';

export const noticesFeature: Feature = {
  routes: unsubscribeRoutes,
  receivers: {
    ...noticeReceivers,
    digestBuilt: (context, { mail }) => enqueueJob(context, sendMailJob, mail),
    async profileWritten(context, { userId, before }) {
      if (!before) await requestAddressConfirmation(context, userId);
    },
  },
  jobs: [sendMailJob, sendAddressConfirmationJob],
  scheduledJobs: [sendDigests],
  // Notices that name the person are deleted when their connections close.
  personalData: [
    defineQuerySource('notices', (userId) => getNotices().where('userId', '==', userId)),
    defineDocumentSource('digest', (userId) => getDigestStates().doc(userId)),
  ],
};
