import type { Message, SystemMessageCode } from '@carrel/common/entities/message';
import type { TFunction } from 'i18next';
import { formatDuration, joinDetails } from '../../utils/formatters';

/** The untranslated text of a text message, or the localised text of a system message. */
export function getMessageText(t: TFunction, { kind, body, durationSeconds }: Message): string {
  if (kind === 'text') return body || t('chat.deletedMessage');
  return joinDetails([
    t(`systemMessages.${body as SystemMessageCode}`),
    durationSeconds !== undefined && formatDuration(durationSeconds),
  ]);
}
