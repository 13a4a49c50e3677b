import { readResumeEndpoint } from '@carrel/common/api/coach';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ErrorText } from '../../components/ErrorText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { callEndpoint } from '../../services/apiClient';
import { pickPdf } from '../../services/pdfPicker';

/** Resolves to null when the person cancels the picker. */
async function pickAndReadPdf(): Promise<string | null> {
  const pdfBase64 = await pickPdf();
  return pdfBase64 === null ? null : (await callEndpoint(readResumeEndpoint, { pdfBase64 })).text;
}

interface PdfUploadProps {
  /** If true, the person confirms before the PDF's text replaces theirs. */
  hasExistingText: boolean;
  onText: (text: string) => void;
}

export function PdfUpload({ hasExistingText, onText }: PdfUploadProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [unconfirmedText, setUnconfirmedText] = useState<string | null>(null);
  const upload = useMutation({
    mutationFn: pickAndReadPdf,
    onSuccess(text) {
      if (hasExistingText) setUnconfirmedText(text);
      else if (text !== null) onText(text);
    },
  });

  function acceptText(text: string) {
    setUnconfirmedText(null);
    onText(text);
  }

  function rejectText() {
    setUnconfirmedText(null);
    upload.reset();
  }

  return (
    <>
      <ActionButton
        variant="outlined"
        icon="cloud-upload-outline"
        label={t('coach.uploadPdf')}
        isBusy={upload.isPending}
        isDisabled={!isOnline}
        onPress={() => upload.mutate()}
      />
      {upload.isError && (
        <View>
          <ErrorText error={upload.error} />
          <AppText variant="detail" tone="muted">
            {t('coach.pasteInstead')}
          </AppText>
        </View>
      )}
      {typeof upload.data === 'string' && unconfirmedText === null && (
        <Banner icon="eye-outline" message={t('coach.checkText')} />
      )}
      {unconfirmedText !== null && (
        <ConfirmDialog
          title={t('coach.confirmReplace')}
          confirmLabel={t('coach.replace')}
          onConfirm={() => acceptText(unconfirmedText)}
          onClose={rejectText}
        />
      )}
    </>
  );
}
