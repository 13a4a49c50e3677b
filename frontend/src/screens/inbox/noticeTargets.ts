import type { Notice, NoticeKind } from '@carrel/common/entities/notice';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { IconName } from '../../components/Icon';
import type { AppRoutes } from '../../navigation/routes';

const ICONS_BY_KIND_PREFIX: Record<string, IconName> = {
  connection: 'person-add-outline',
  message: 'chatbubble-outline',
  reveal: 'eye-outline',
  call: 'call-outline',
  area: 'location-outline',
  meetup: 'cafe-outline',
  booking: 'calendar-outline',
  application: 'flask-outline',
};

export function getNoticeIcon(kind: NoticeKind): IconName {
  const entry = Object.entries(ICONS_BY_KIND_PREFIX).find(([prefix]) => kind.startsWith(prefix));
  return entry?.[1] ?? 'shield-checkmark-outline';
}

export function openNotice(
  navigation: StackNavigationProp<AppRoutes>,
  { kind, connectionId, openingId }: Notice,
): void {
  if (kind === 'connectionRequested') navigation.navigate('Requests');
  else if (
    kind === 'verificationApproved' ||
    kind === 'verificationRejected' ||
    kind === 'verificationExpired'
  )
    navigation.navigate('Verification');
  else if (connectionId) navigation.navigate('Chat', { connectionId });
  else if (openingId) navigation.navigate('Opening', { openingId });
  else navigation.popTo('Tabs', { screen: 'You' });
}
