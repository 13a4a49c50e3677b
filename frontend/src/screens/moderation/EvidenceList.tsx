import type { ReportDetails } from '@carrel/common/api/moderation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FoldingSection } from '../../components/FoldingSection';
import { useLanguage } from '../../contexts/LanguageContext';
import { useStyles } from '../../hooks/useStyles';
import { SPACING, type Palette } from '../../utils/theme';
import { getPersonaName } from './partyLabels';
import { Quotation } from './Quotation';

const LABEL_KEYS_BY_KIND = {
  message: 'chat.message',
  requestNote: 'requests.note',
  profile: 'profile.title',
  opening: 'openings.heading',
} as const;

export function EvidenceList({ report }: { report: ReportDetails }) {
  const { t } = useTranslation();
  const { formatDate } = useLanguage();
  const styles = useStyles(createStyles);
  if (report.evidence.length === 0) return null;
  return (
    <FoldingSection title={t('moderation.evidence')}>
      {report.evidence.map(({ kind, isByTarget, text, writtenAt }, index) => (
        <Quotation
          key={index}
          source={[
            isByTarget ? getPersonaName(t, report.targetPersona) : t('moderation.reporter'),
            writtenAt === null
              ? t(LABEL_KEYS_BY_KIND[kind])
              : formatDate(new Date(writtenAt), 'dateTime'),
          ]}
          text={text}
          style={[styles.item, isByTarget && styles.itemByTarget]}
        />
      ))}
    </FoldingSection>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    item: {
      marginBottom: SPACING.xs,
      paddingStart: 12,
      borderStartWidth: 3,
      borderColor: palette.border,
    },
    itemByTarget: { borderColor: palette.accent },
  });
