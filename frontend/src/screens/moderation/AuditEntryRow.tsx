import type { AuditEntryView, ModeratorAction } from '@carrel/common/entities/moderation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useLanguage } from '../../contexts/LanguageContext';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';
import type { Tone } from '../../utils/theme';
import { getPersonaName } from './partyLabels';
import { Quotation } from './Quotation';

const ICONS_BY_ACTION: Record<ModeratorAction, { name: IconName; tone: Tone }> = {
  dismiss: { name: 'archive-outline', tone: 'muted' },
  warn: { name: 'warning-outline', tone: 'accent' },
  ban: { name: 'ban-outline', tone: 'danger' },
  liftBan: { name: 'lock-open-outline', tone: 'success' },
  viewId: { name: 'eye-outline', tone: 'muted' },
  approve: { name: 'shield-checkmark-outline', tone: 'success' },
  reject: { name: 'close-circle-outline', tone: 'danger' },
  grantModerator: { name: 'person-add-outline', tone: 'muted' },
  withdrawModerator: { name: 'person-remove-outline', tone: 'muted' },
};

export function AuditEntryRow({ entry }: { entry: AuditEntryView }) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const { action, subject, moderator, reason, note } = entry;
  const date = new Date(entry.createdAt);
  return (
    <View style={styles.row}>
      <Icon {...ICONS_BY_ACTION[action]} size={22} />
      <View style={layout.fill}>
        <AppText variant="bodyBold">
          {joinDetails([t(`auditLog.${action}`), getPersonaName(t, subject)])}
        </AppText>
        <Quotation
          source={[
            reason && t(`reportReasons.${reason}`),
            moderator && t('moderation.decidedBy', { name: moderator.pseudonym }),
          ]}
          text={note}
        />
        <AppText variant="caption" tone="muted">
          {joinDetails([formatDate(date, 'date'), formatDate(date, 'time')])}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 12 } });
