import {
  addressStatusEndpoint,
  checkEligibilityEndpoint,
  confirmAdulthoodEndpoint,
  createAccountEndpoint,
  passwordResetEndpoint,
  publicSettingsEndpoint,
  requestDeletionEndpoint,
  sendAddressConfirmationEndpoint,
  suggestPseudonymsEndpoint,
} from '@carrel/common/api/accounts';
import { ApiError, type RateLimit } from '@carrel/common/api/endpoint';
import { defineRoute } from '../http/route';
import { checkEligibility, confirmAdulthood, createAccount } from '../models/accounts';
import { requestDeletion } from '../models/deletion';
import { generatePseudonym } from '../models/pseudonyms';
import { enforceRateLimit } from '../models/rateLimits';
import { findAuthRecord } from '../models/users';
import { enqueueJob } from '../tasks/jobs';
import { requestAddressConfirmation } from '../tasks/sendAddressConfirmation';
import { sendPasswordResetJob } from '../tasks/sendPasswordReset';

const RESET_LIMIT_PER_ADDRESS: RateLimit = { maxCount: 5, windowSeconds: 3600 };
const PSEUDONYM_SUGGESTION_COUNT = 100;

export const accountRoutes = [
  defineRoute(publicSettingsEndpoint, ({ context: { settings } }) => ({
    minimumAge: settings.MINIMUM_AGE,
    contactEmail: settings.CONTACT_EMAIL,
  })),
  defineRoute(passwordResetEndpoint, async ({ context, input }) => {
    await enforceRateLimit(context, `passwordReset:${input.email}`, RESET_LIMIT_PER_ADDRESS);
    await enqueueJob(context, sendPasswordResetJob, input);
  }),
  defineRoute(checkEligibilityEndpoint, async ({ context, caller, input }) => {
    await checkEligibility(context, caller, input);
  }),
  defineRoute(suggestPseudonymsEndpoint, () => ({
    pseudonyms: Array.from({ length: PSEUDONYM_SUGGESTION_COUNT }, generatePseudonym),
  })),
  defineRoute(createAccountEndpoint, ({ context, caller, input }) =>
    createAccount(context, caller, input),
  ),
  defineRoute(confirmAdulthoodEndpoint, ({ context, caller }) =>
    confirmAdulthood(context, caller.userId),
  ),
  defineRoute(addressStatusEndpoint, async ({ caller }) => ({
    isConfirmed: (await findAuthRecord(caller.userId))?.emailVerified ?? false,
  })),
  defineRoute(sendAddressConfirmationEndpoint, async ({ context, caller }) => {
    const outcome = await requestAddressConfirmation(context, caller.userId);
    if (outcome === 'rateLimited') throw new ApiError('rate_limited');
  }),
  defineRoute(requestDeletionEndpoint, ({ context, caller }) =>
    requestDeletion(context, caller.userId),
  ),
];
