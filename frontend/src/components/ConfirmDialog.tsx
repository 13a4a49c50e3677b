import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { Dialog, type DialogProps } from './Dialog';
import { ErrorText } from './ErrorText';

interface ConfirmDialogProps extends DialogProps {
  confirmLabel: string;
  onConfirm: () => unknown;
  mutation?: { isPending: boolean; error: unknown };
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  mutation,
  children,
  ...props
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...props}>
      {children}
      <ErrorText error={mutation?.error} />
      <ActionButton
        variant="danger"
        label={confirmLabel}
        isBusy={mutation?.isPending}
        onPress={onConfirm}
      />
      <ActionButton variant="quiet" label={t('common.notNow')} onPress={props.onClose} />
    </Dialog>
  );
}
