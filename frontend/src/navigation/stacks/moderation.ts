import { ReportScreen } from '../../screens/moderation/ReportScreen';
import { VerificationScreen } from '../../screens/verification/VerificationScreen';
import type { StackDefinition } from '../routes';

export type ModerationRoutes = {
  Report: { userId: string; openingId?: string };
  Verification: undefined;
};

export const moderationStack: StackDefinition<ModerationRoutes> = {
  Report: { component: ReportScreen, path: 'report/:userId' },
  Verification: { component: VerificationScreen, path: 'verification' },
};
