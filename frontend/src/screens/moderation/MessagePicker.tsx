import { MAX_REPORTED_MESSAGE_COUNT } from '@carrel/common/api/reports';
import type { Connection } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { AppPressable } from '../../components/AppPressable';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { Icon } from '../../components/Icon';
import { LoadingState } from '../../components/LoadingState';
import { Section } from '../../components/Section';
import { useLanguage } from '../../contexts/LanguageContext';
import { usePartner } from '../../hooks/usePartner';
import { joinDetails } from '../../utils/formatters';
import { layout } from '../../utils/layout';
import { useMessages } from '../chat/useMessages';
import { Quotation } from './Quotation';

interface MessagePickerProps {
  connection: Connection;
  selectedIds: string[];
  onChange: (messageIds: string[]) => void;
}

/** The chat's text messages as checkboxes, newest first. */
export function MessagePicker({ connection, selectedIds, onChange }: MessagePickerProps) {
  const { t } = useTranslation();
  const { formatDate, formatFraction } = useLanguage();
  const partner = usePartner(connection);
  const thread = useMessages(connection.id);
  const messages = thread.messages
    .filter(({ kind, status, body }) => kind === 'text' && status === 'sent' && body !== '')
    .reverse();
  if (thread.isLoading) return <LoadingState />;
  if (messages.length === 0 && !thread.hasOlderMessages) return null;

  const selectionCount = formatFraction(selectedIds.length, MAX_REPORTED_MESSAGE_COUNT);
  return (
    <Section caption={joinDetails([t('report.messages'), selectionCount])}>
      <Card>
        {messages.map(({ id, senderId, body, sentAt }) => {
          const isSelected = selectedIds.includes(id);
          const senderName = senderId === partner.userId ? partner.name : t('tabs.You');
          return (
            <AppPressable
              key={id}
              role="checkbox"
              aria-checked={isSelected}
              label={joinDetails([senderName, body])}
              isDisabled={!isSelected && selectedIds.length >= MAX_REPORTED_MESSAGE_COUNT}
              onPress={() =>
                onChange(
                  isSelected ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
                )
              }
              style={layout.row}
            >
              <Quotation
                source={[senderName, formatDate(sentAt, 'dateTime')]}
                text={body}
                style={layout.fill}
              />
              <Icon
                name={isSelected ? 'checkbox' : 'square-outline'}
                tone={isSelected ? 'accent' : 'muted'}
              />
            </AppPressable>
          );
        })}
        <ErrorText error={thread.olderPageError} />
        {thread.hasOlderMessages && (
          <ActionButton
            variant="quiet"
            label={t('common.showMore')}
            onPress={thread.loadOlderMessages}
          />
        )}
      </Card>
    </Section>
  );
}
