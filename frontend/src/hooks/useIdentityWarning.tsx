import { findIdentityHint, type IdentityHint } from '@carrel/common/rules/identityHints';
import { getLocales } from 'expo-localization';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../components/ActionButton';
import { Dialog } from '../components/Dialog';
import { AccountContext } from '../contexts/AccountContext';

/**
 * `guardText(text, proceed)` calls `proceed` at once, or after a warning if the text could identify
 * its author. The caller renders `warningDialog`.
 */
export function useIdentityWarning(action: 'send' | 'save') {
  const { t } = useTranslation();
  // There is no account yet during onboarding.
  const realName = use(AccountContext)?.identity.realName ?? '';
  const [warning, setWarning] = useState<{ hint: IdentityHint; proceed: () => void } | null>(null);
  const closeWarning = () => setWarning(null);

  function guardText(text: string, proceed: () => void): void {
    const hint = findIdentityHint(text, { realName, countryCode: getLocales()[0].regionCode });
    if (hint) setWarning({ hint, proceed });
    else proceed();
  }

  const warningDialog = warning && (
    <Dialog
      title={t('identityWarning.title')}
      message={t(`identityWarning.${warning.hint}`)}
      onClose={closeWarning}
    >
      <ActionButton label={t('common.edit')} onPress={closeWarning} />
      <ActionButton
        variant="quiet"
        label={t(`identityWarning.${action}Anyway`)}
        onPress={() => {
          closeWarning();
          warning.proceed();
        }}
      />
    </Dialog>
  );
  return { guardText, warningDialog };
}
