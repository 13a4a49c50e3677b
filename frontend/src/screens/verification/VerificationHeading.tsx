import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { VerificationTag } from '../../components/VerificationTag';
import { useAccount } from '../../contexts/AccountContext';
import { layout } from '../../utils/layout';
import { SPACING } from '../../utils/theme';

const ICONS_BY_STATE = {
  none: { name: 'shield-outline', tone: 'accent' },
  pending: { name: 'hourglass-outline', tone: 'accent' },
  verified: { name: 'shield-checkmark', tone: 'success' },
  rejected: { name: 'alert-circle-outline', tone: 'danger' },
} as const;

export function VerificationHeading() {
  const { t } = useTranslation();
  const { verification, verificationMethod } = useAccount().profile;
  return (
    <Card role="status" aria-live="polite" style={[layout.centered, styles.card]}>
      <Icon {...ICONS_BY_STATE[verification]} size={48} />
      <AppText variant="title" isCentered>
        {t(`verification.state.${verification}`)}
      </AppText>
      {verificationMethod && (
        <View>
          <VerificationTag method={verificationMethod} />
        </View>
      )}
      <AppText tone="muted" isCentered>
        {t('verification.benefit')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.lg } });
