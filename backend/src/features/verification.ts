import {
  getEmailCodes,
  queryAddressClaimsOf,
  reapplyAddressClaims,
} from '../models/emailVerification';
import {
  discardIdRequest,
  discardOverdueIdRequests,
  getIdPhotos,
  getIdRequests,
} from '../models/idRequests';
import { defineDocumentSource, defineQuerySource } from '../personalData/source';
import { verificationRoutes } from '../routes/verification';
import type { Feature } from './feature';

export const verificationFeature: Feature = {
  routes: verificationRoutes,
  receivers: {
    accountSuspended: (_context, { userId }) => discardIdRequest(userId),
    async verificationReset(_context, { userId, resetAt }) {
      await discardIdRequest(userId, ({ createdAt }) => createdAt <= resetAt);
      await reapplyAddressClaims(userId);
    },
  },
  scheduledJobs: [discardOverdueIdRequests],
  personalData: [
    defineDocumentSource('idRequest', (userId) => getIdRequests().doc(userId)),
    defineDocumentSource('idPhoto', (userId) => getIdPhotos().doc(userId)),
    defineQuerySource('addressClaims', queryAddressClaimsOf),
    { name: 'emailCode', purgeData: (userId) => getEmailCodes().doc(userId).delete() },
  ],
};
