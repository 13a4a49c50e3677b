import { translateMessagesEndpoint } from '@carrel/common/api/translations';
import { sendMessage } from '../chats';
import type { Participants } from './participants';

export async function exerciseTranslation({ student, professor, connectionId }: Participants) {
  for (const [sender, reader] of [
    [student, professor],
    [professor, student],
  ]) {
    const { id } = await sendMessage(sender, connectionId, 'Hola', 'es');
    await reader.call(translateMessagesEndpoint, {
      connectionId,
      messageIds: [id],
      language: 'en',
    });
  }
}
