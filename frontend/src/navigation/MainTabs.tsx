import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { PersonaAvatar } from '../components/PersonaAvatar';
import { useAccount } from '../contexts/AccountContext';
import { useLanguage } from '../contexts/LanguageContext';
import { useStyles } from '../hooks/useStyles';
import { ConversationsScreen } from '../screens/chat/ConversationsScreen';
import { useConversations } from '../screens/chat/useConversations';
import { CoachScreen } from '../screens/coach/CoachScreen';
import { DiscoveryScreen } from '../screens/map/DiscoveryScreen';
import { MatchesScreen } from '../screens/matches/MatchesScreen';
import { YouScreen } from '../screens/profile/YouScreen';
import { joinDetails } from '../utils/formatters';
import { RADII, type Palette } from '../utils/theme';
import type { TabRoutes } from './routes';

export const TAB_PATHS = { Matches: '', Chats: 'chats', Map: 'map', Coach: 'coach', You: 'you' };

const TAB_ICONS = {
  Matches: 'people',
  Chats: 'chatbubbles',
  Map: 'map',
  Coach: 'sparkles',
} as const;

const Tabs = createBottomTabNavigator<TabRoutes>();

function TabIcon({ name, isFocused }: { name: keyof TabRoutes; isFocused: boolean }) {
  const { profile } = useAccount();
  const styles = useStyles(createStyles);
  if (name === 'You') {
    return (
      <View aria-hidden style={[styles.ring, isFocused && styles.focusedRing]}>
        <PersonaAvatar avatar={profile.avatar} size={26} />
      </View>
    );
  }
  return isFocused ? (
    <Icon name={TAB_ICONS[name]} size={26} tone="accent" />
  ) : (
    <Icon name={`${TAB_ICONS[name]}-outline`} size={26} />
  );
}

export function MainTabs() {
  const { t } = useTranslation();
  const { formatNumber } = useLanguage();
  const styles = useStyles(createStyles);
  const { conversations = [], receivedRequests } = useConversations();
  const unreadTotal =
    receivedRequests.length + conversations.filter(({ unreadCount }) => unreadCount > 0).length;

  function getTabOptions({
    route: { name },
  }: {
    route: { name: keyof TabRoutes };
  }): BottomTabNavigationOptions {
    const hasBadge = name === 'Chats' && unreadTotal > 0;
    return {
      headerShown: false,
      tabBarShowLabel: false,
      tabBarAccessibilityLabel: joinDetails([
        t(`tabs.${name}`),
        hasBadge && t('common.unread', { total: unreadTotal }),
      ]),
      tabBarBadge: hasBadge ? formatNumber(unreadTotal) : undefined,
      tabBarBadgeStyle: styles.badge,
      tabBarIconStyle: styles.icon,
      tabBarIcon: ({ focused }) => <TabIcon name={name} isFocused={focused} />,
    };
  }

  return (
    <Tabs.Navigator screenOptions={getTabOptions}>
      <Tabs.Screen name="Matches" component={MatchesScreen} />
      <Tabs.Screen name="Chats" component={ConversationsScreen} />
      <Tabs.Screen name="Map" component={DiscoveryScreen} />
      <Tabs.Screen name="Coach" component={CoachScreen} />
      <Tabs.Screen name="You" component={YouScreen} />
    </Tabs.Navigator>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    icon: { marginVertical: 'auto' },
    badge: { color: palette.onAccent },
    ring: { padding: 3, borderWidth: 2, borderRadius: RADII.round, borderColor: 'transparent' },
    focusedRing: { borderColor: palette.accent },
  });
