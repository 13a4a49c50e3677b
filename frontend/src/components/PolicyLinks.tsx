import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { ContactLine } from './ContactLine';
import { Dialog } from './Dialog';

const POLICY_NAMES = ['rules', 'privacy'] as const;

/** Links that open the community rules and the privacy page. */
export function PolicyLinks() {
  const { t } = useTranslation();
  const [openPolicy, setOpenPolicy] = useState<(typeof POLICY_NAMES)[number] | null>(null);
  const closePolicy = () => setOpenPolicy(null);
  return (
    <>
      <ButtonRow>
        {POLICY_NAMES.map((name) => (
          <ActionButton
            key={name}
            variant="link"
            label={t(`policy.${name}`)}
            onPress={() => setOpenPolicy(name)}
          />
        ))}
      </ButtonRow>
      {openPolicy && (
        <Dialog title={t(`policy.${openPolicy}`)} onClose={closePolicy}>
          {Object.values(t(`policy.${openPolicy}Text`, { returnObjects: true })).map(
            (paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ),
          )}
          <ContactLine />
          <ActionButton variant="quiet" label={t('common.done')} onPress={closePolicy} />
        </Dialog>
      )}
    </>
  );
}
