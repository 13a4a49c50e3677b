import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { ConfirmDialog } from './ConfirmDialog';
import { ErrorText } from './ErrorText';
import { StackScreen } from './StackScreen';

interface EditorScreenProps {
  title: string;
  saveLabel?: string;
  hasChanges: boolean;
  isSaveDisabled?: boolean;
  /** The screen closes when this mutation succeeds. */
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  onSave: () => unknown;
  children: ReactNode;
}

/** A form with a Save button. Leaving with unsaved changes asks first. */
export function EditorScreen({
  title,
  saveLabel,
  hasChanges,
  isSaveDisabled,
  mutation,
  onSave,
  children,
}: EditorScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !mutation.isSuccess, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (mutation.isSuccess) navigation.goBack();
  }, [mutation.isSuccess, navigation]);

  return (
    <StackScreen
      title={title}
      footer={
        <>
          <ErrorText error={mutation.error} />
          <ActionButton
            label={saveLabel ?? t('common.save')}
            isDisabled={isSaveDisabled}
            isBusy={mutation.isPending}
            onPress={onSave}
          />
        </>
      }
    >
      {children}
      {blockedAction && (
        <ConfirmDialog
          title={t('common.discardChanges')}
          confirmLabel={t('common.discard')}
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </StackScreen>
  );
}
