import { involvesMinor, type ReportSummary } from '@carrel/common/entities/moderation';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '../../components/Tag';
import { layout } from '../../utils/layout';

export function ReportTags({ report, children }: PropsWithChildren<{ report: ReportSummary }>) {
  const { t } = useTranslation();
  return (
    <View style={layout.wrap}>
      <Tag
        icon="flag"
        tone={report.reason === 'unsafe' ? 'danger' : 'muted'}
        label={t(`reportReasons.${report.reason}`)}
      />
      {involvesMinor(report) && (
        <Tag icon="alert-circle" tone="danger" label={t('moderation.involvesMinor')} />
      )}
      {children}
    </View>
  );
}
