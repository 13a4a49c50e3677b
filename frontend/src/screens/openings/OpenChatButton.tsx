import { getConnectionId } from '@carrel/common/entities/connection';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { useSession } from '../../contexts/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function OpenChatButton({ partnerId }: { partnerId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const connectionId = getConnectionId(useSession().userId, partnerId);
  return (
    <ActionButton
      icon="chatbubble-outline"
      label={t('person.openChat')}
      onPress={() => navigation.navigate('Chat', { connectionId })}
    />
  );
}
