import {
  decideReportEndpoint,
  listReportsEndpoint,
  type ReportDecision,
} from '@carrel/common/api/moderation';
import type { ReportSummary } from '@carrel/common/entities/moderation';
import { REPORT_REASONS } from '@carrel/common/entities/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { getPersonaName } from './partyLabels';
import { ReasonDialog } from './ReasonDialog';

const BUTTONS = [
  { action: 'warn', variant: 'outlined' },
  { action: 'ban', variant: 'danger' },
  { action: 'dismiss', variant: 'quiet' },
] as const;

export function ReportActions({ report }: { report: ReportSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [openDialog, setOpenDialog] = useState<ReportDecision['action'] | null>(null);
  const closeDialog = () => setOpenDialog(null);
  const mutation = useEndpointMutation(decideReportEndpoint, {
    invalidates: [listReportsEndpoint],
    onSuccess() {
      closeDialog();
      navigation.popTo('Reports');
    },
  });
  const submitDecision = (decision: ReportDecision) =>
    mutation.mutate({ reportId: report.id, decision });
  const targetName = getPersonaName(t, report.targetPersona);
  const sanctionAction = openDialog === 'ban' ? 'ban' : 'warn';

  return (
    <>
      <ButtonRow>
        {BUTTONS.map(({ action, variant }) => (
          <ActionButton
            key={action}
            variant={variant}
            label={t(`moderation.actions.${action}`)}
            onPress={() => setOpenDialog(action)}
          />
        ))}
      </ButtonRow>
      <ReasonDialog
        isOpen={openDialog === sanctionAction}
        action={sanctionAction}
        subjectName={targetName}
        reasons={REPORT_REASONS}
        initialReason={report.reason}
        getReasonLabel={(reason) => t(`reportReasons.${reason}`)}
        mutation={mutation}
        onConfirm={(explanation) => submitDecision({ action: sanctionAction, ...explanation })}
        onClose={closeDialog}
      />
      {openDialog === 'dismiss' && (
        <ConfirmDialog
          title={targetName}
          confirmLabel={t('moderation.actions.dismiss')}
          mutation={mutation}
          onConfirm={() => submitDecision({ action: 'dismiss' })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
