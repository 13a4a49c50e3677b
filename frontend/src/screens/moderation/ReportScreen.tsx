import { createReportEndpoint, MAX_CASE_NOTE_LENGTH } from '@carrel/common/api/reports';
import { REPORT_REASONS } from '@carrel/common/entities/user';
import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { ChoiceRow } from '../../components/ChoiceRow';
import { EditorScreen } from '../../components/EditorScreen';
import { FormTextField } from '../../components/FormTextField';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useConnectionWith } from '../../contexts/ConnectionsContext';
import { useToast } from '../../contexts/ToastContext';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useEndpointMutation } from '../../hooks/useEndpoint';
import { MessagePicker } from './MessagePicker';

export function ReportScreen() {
  const { t } = useTranslation();
  const target = useRouteParams<'Report'>() ?? {};
  const { showToast } = useToast();
  const queryClient = useQueryClient();
  const connection = useConnectionWith(target.userId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createReportEndpoint.request),
    defaultValues: { ...target, note: '', messageIds: [], shouldBlock: true },
  });
  const reason = useController({ control, name: 'reason' }).field;
  const messageIds = useController({ control, name: 'messageIds' }).field;
  const shouldBlock = useController({ control, name: 'shouldBlock' }).field;
  const submission = useEndpointMutation(createReportEndpoint, {
    onSuccess(_reply, report) {
      showToast(t('report.sent'));
      // The previous screen, and any cached list, may show the blocked person.
      if (report.shouldBlock) void queryClient.invalidateQueries();
    },
  });

  return (
    <EditorScreen
      title={t('report.title')}
      saveLabel={t('report.send')}
      hasChanges={Object.keys(formState.dirtyFields).length > 0}
      isSaveDisabled={!reason.value}
      mutation={submission}
      onSave={handleSubmit((report) => submission.mutate(report))}
    >
      <Banner icon="lock-closed-outline" message={t('report.anonymity')} />
      <RowGroup caption={t('report.reason')}>
        <View role="radiogroup" aria-label={t('report.reason')}>
          {REPORT_REASONS.map((option) => (
            <ChoiceRow
              key={option}
              label={t(`reportReasons.${option}`)}
              isSelected={option === reason.value}
              onPress={() => reason.onChange(option)}
            />
          ))}
        </View>
      </RowGroup>
      {reason.value === 'unsafe' && (
        <Banner icon="help-buoy-outline" message={t('policy.rulesText.help')} />
      )}
      <RowGroup>
        <SwitchRow
          label={t('safety.block')}
          detail={t('safety.blockExplanation')}
          isOn={shouldBlock.value}
          onChange={shouldBlock.onChange}
        />
      </RowGroup>
      {connection && (
        <MessagePicker
          connection={connection}
          selectedIds={messageIds.value}
          onChange={messageIds.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('common.optionalNote')}
        characterLimit={MAX_CASE_NOTE_LENGTH}
        multiline
      />
    </EditorScreen>
  );
}
