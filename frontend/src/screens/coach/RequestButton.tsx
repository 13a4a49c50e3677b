import { ActionButton } from '../../components/ActionButton';
import { ErrorText } from '../../components/ErrorText';
import { useIsOnline } from '../../hooks/useIsOnline';

interface RequestButtonProps {
  label: string;
  mutation: { isPending: boolean; error: unknown };
  onPress: () => unknown;
}

/** Submits a request to the coach and displays its error. It is disabled while offline. */
export function RequestButton({ mutation, ...props }: RequestButtonProps) {
  const isOnline = useIsOnline();
  return (
    <>
      <ErrorText error={mutation.error} />
      <ActionButton {...props} isBusy={mutation.isPending} isDisabled={!isOnline} />
    </>
  );
}
