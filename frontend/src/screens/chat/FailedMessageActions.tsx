import type { Message } from '@carrel/common/entities/message';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { useOutbox } from '../../contexts/OutboxContext';
import { useToast } from '../../contexts/ToastContext';

export function FailedMessageActions({ message }: { message: Message }) {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const { showError } = useToast();
  return (
    <View style={styles.actions}>
      <ActionButton
        variant="link"
        label={t('common.delete')}
        onPress={() => outbox.remove(message.id).catch(showError)}
      />
      <ActionButton
        variant="link"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => outbox.add(message).catch(showError)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
