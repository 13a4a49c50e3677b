import { caseNoteSchema, MAX_CASE_NOTE_LENGTH } from '@carrel/common/api/reports';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipGroup } from '../../components/ChipGroup';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormTextField } from '../../components/FormTextField';

const formSchema = z.object({ note: caseNoteSchema });

interface ReasonDialogProps<Reason> {
  /** The dialog stays mounted while closed, so that a look at the evidence keeps the note. */
  isOpen: boolean;
  action: 'warn' | 'ban' | 'reject';
  subjectName: string;
  reasons: readonly Reason[];
  initialReason: Reason;
  getReasonLabel: (reason: Reason) => string;
  mutation: { isPending: boolean; error: unknown };
  onConfirm: (explanation: { reason: Reason; note: string }) => void;
  onClose: () => void;
}

/** Confirms a decision, with the reason and the note that its subject will read. */
export function ReasonDialog<Reason extends string>(props: ReasonDialogProps<Reason>) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(props.initialReason);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: '' },
  });
  if (!props.isOpen) return null;
  return (
    <ConfirmDialog
      title={props.subjectName}
      confirmLabel={t(`moderation.actions.${props.action}`)}
      mutation={props.mutation}
      onConfirm={handleSubmit(({ note }) => props.onConfirm({ reason, note }))}
      onClose={props.onClose}
    >
      <ChipGroup
        label={t('report.reason')}
        options={props.reasons}
        value={reason}
        getLabel={props.getReasonLabel}
        onChange={setReason}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('common.optionalNote')}
        hint={t('moderation.noteHint')}
        characterLimit={MAX_CASE_NOTE_LENGTH}
        multiline
      />
    </ConfirmDialog>
  );
}
