import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { CountBadge } from '../../components/CountBadge';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { TabScreen } from '../../components/TabScreen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SPACING } from '../../utils/theme';
import { ChatPrefetch } from './ChatPrefetch';
import { ConversationRow } from './ConversationRow';
import { useConversations } from './useConversations';

const PREFETCHED_CHAT_COUNT = 3;

export function ConversationsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { conversations, receivedRequests, hasRequests } = useConversations();

  return (
    <TabScreen title={t('tabs.Chats')} isScrollable={false}>
      {hasRequests && (
        <View style={styles.requests}>
          <RowGroup>
            <MenuRow
              icon="person-add-outline"
              label={t('requests.title')}
              accessory={
                receivedRequests.length > 0 ? (
                  <CountBadge count={receivedRequests.length} />
                ) : undefined
              }
              onPress={() => navigation.navigate('Requests')}
            />
          </RowGroup>
        </View>
      )}
      {!conversations && <LoadingState />}
      {conversations?.length === 0 && (
        <EmptyState icon="chatbubbles-outline" title={t('chat.noChats')}>
          <ActionButton
            label={t('matches.findMore')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Matches' })}
          />
        </EmptyState>
      )}
      {conversations && conversations.length > 0 && (
        <FlashList
          data={conversations}
          keyExtractor={({ connection }) => connection.id}
          renderItem={({ item }) => <ConversationRow {...item} />}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
      {conversations?.slice(0, PREFETCHED_CHAT_COUNT).map(({ connection: { id, lastMessage } }) => (
        <ChatPrefetch key={id} connectionId={id} lastMessageId={lastMessage?.id} />
      ))}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  requests: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
