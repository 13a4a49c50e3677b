import type { Message } from '../entities/message';
import type { Language } from '../languages';

export function hasLetters(text: string): boolean {
  return /\p{L}/u.test(text);
}

/** True for a received text in another language that has letters and no cached translation. */
export function needsTranslation(message: Message, readerId: string, language: Language): boolean {
  return (
    message.kind === 'text' &&
    message.senderId !== readerId &&
    message.language !== language &&
    message.translations[language] === undefined &&
    hasLetters(message.body)
  );
}
