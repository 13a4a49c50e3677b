import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../utils/errorMessage';
import { AppText } from './AppText';

export function ErrorText({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(t, error) : null;
  useEffect(() => {
    // Browsers announce the alert role by themselves; phones do not.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    message && (
      <AppText role="alert" variant="detail" tone="danger">
        {message}
      </AppText>
    )
  );
}
