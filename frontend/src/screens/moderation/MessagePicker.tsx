import { MAX_REPORTED_MESSAGE_COUNT } from '@carrel/common/api/reports';
import type { Connection } from '@carrel/common/entities/connection';
import type { Message } from '@carrel/common/entities/message';
import { useState } from 'react';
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
import { toggleItem } from '../../utils/toggleItem';
import { useMessages } from '../chat/useMessages';
import { Quotation } from './Quotation';

const COLLAPSED_MESSAGE_COUNT = 5;

interface MessageCheckboxProps {
  message: Message;
  senderName: string;
  isSelected: boolean;
  isLimitReached: boolean;
  onToggle: () => void;
}

function MessageCheckbox(props: MessageCheckboxProps) {
  const { message, senderName, isSelected, isLimitReached, onToggle } = props;
  const { formatDate } = useLanguage();
  return (
    <AppPressable
      role="checkbox"
      aria-checked={isSelected}
      label={joinDetails([senderName, message.body])}
      isDisabled={isLimitReached && !isSelected}
      onPress={onToggle}
      style={layout.row}
    >
      <Quotation
        source={[senderName, formatDate(message.sentAt, 'dateTime')]}
        text={message.body}
        style={layout.fill}
      />
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        tone={isSelected ? 'accent' : 'muted'}
      />
    </AppPressable>
  );
}

interface MessagePickerProps {
  connection: Connection;
  selectedIds: string[];
  onChange: (messageIds: string[]) => void;
}

/** The chat's text messages as checkboxes, newest first. */
export function MessagePicker({ connection, selectedIds, onChange }: MessagePickerProps) {
  const { t } = useTranslation();
  const { formatFraction } = useLanguage();
  const partner = usePartner(connection);
  const thread = useMessages(connection.id);
  const [isExpanded, setIsExpanded] = useState(false);
  const messages = thread.messages
    .filter(({ kind, status, body }) => kind === 'text' && status === 'sent' && body !== '')
    .reverse();
  const shownMessages = isExpanded ? messages : messages.slice(0, COLLAPSED_MESSAGE_COUNT);
  const hasHiddenMessages = shownMessages.length < messages.length;

  function toggleMessage(messageId: string) {
    onChange(toggleItem(selectedIds, messageId));
  }

  function showMoreMessages() {
    setIsExpanded(true);
    if (!hasHiddenMessages) thread.loadOlderMessages();
  }

  if (thread.isLoading) return <LoadingState />;
  if (messages.length === 0 && !thread.hasOlderMessages) return null;
  const selectionCount = formatFraction(selectedIds.length, MAX_REPORTED_MESSAGE_COUNT);
  return (
    <Section caption={joinDetails([t('report.messages'), selectionCount])}>
      <Card>
        {shownMessages.map((message) => (
          <MessageCheckbox
            key={message.id}
            message={message}
            senderName={message.senderId === partner.userId ? partner.name : t('tabs.You')}
            isSelected={selectedIds.includes(message.id)}
            isLimitReached={selectedIds.length >= MAX_REPORTED_MESSAGE_COUNT}
            onToggle={() => toggleMessage(message.id)}
          />
        ))}
        <ErrorText error={thread.olderPageError} />
        {(hasHiddenMessages || thread.hasOlderMessages) && (
          <ActionButton variant="quiet" label={t('common.showMore')} onPress={showMoreMessages} />
        )}
      </Card>
    </Section>
  );
}
