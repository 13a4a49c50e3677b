import type { PersonReference } from '@carrel/common/api/blocks';
import { AuditLogScreen } from '../../screens/moderation/AuditLogScreen';
import { BansScreen } from '../../screens/moderation/BansScreen';
import { IdCaseScreen } from '../../screens/moderation/IdCaseScreen';
import { ModeratorsScreen } from '../../screens/moderation/ModeratorsScreen';
import { ReportCaseScreen } from '../../screens/moderation/ReportCaseScreen';
import { ReportQueueScreen } from '../../screens/moderation/ReportQueueScreen';
import { ReportScreen } from '../../screens/moderation/ReportScreen';
import { VerificationQueueScreen } from '../../screens/moderation/VerificationQueueScreen';
import { VerificationScreen } from '../../screens/verification/VerificationScreen';
import type { StackDefinition } from '../routes';

export type ModerationRoutes = {
  Report: (PersonReference & { openingId?: string }) | undefined;
  Verification: undefined;
  Reports: undefined;
  ReportCase: { reportId: string };
  VerificationReview: undefined;
  IdCase: { userId: string };
  Bans: undefined;
  Moderators: undefined;
  AuditLog: undefined;
};

export const moderationStack: StackDefinition<ModerationRoutes> = {
  Report: { component: ReportScreen, path: 'report/:userId?' },
  Verification: { component: VerificationScreen, path: 'verification' },
  Reports: { component: ReportQueueScreen, path: 'moderation/reports' },
  ReportCase: { component: ReportCaseScreen, path: 'moderation/reports/:reportId' },
  VerificationReview: { component: VerificationQueueScreen, path: 'moderation/verification' },
  IdCase: { component: IdCaseScreen, path: 'moderation/verification/:userId' },
  Bans: { component: BansScreen, path: 'moderation/bans' },
  Moderators: { component: ModeratorsScreen, path: 'moderation/moderators' },
  AuditLog: { component: AuditLogScreen, path: 'moderation/audit-log' },
};
