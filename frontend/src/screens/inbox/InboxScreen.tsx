import { INBOX_MARKER_ID } from '@carrel/common/entities/preferences';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { LoadingState } from '../../components/LoadingState';
import { MenuRow } from '../../components/MenuRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/StackScreen';
import { useInbox } from '../../contexts/InboxContext';
import { useLanguage } from '../../contexts/LanguageContext';
import { useSession } from '../../contexts/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsInView } from '../../hooks/useIsInView';
import { saveReadMarker } from '../../services/inbox';
import { getNoticeIcon, openNotice } from './noticeTargets';

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const { formatRecentDate } = useLanguage();
  const { notices, unreadNotices } = useInbox();
  // The dots stay for this visit, although opening the inbox marks everything read.
  const [newIds] = useState(() => unreadNotices.map((notice) => notice.id));
  const isInView = useIsInView();
  const latestNoticeTime = notices?.[0]?.createdAt.getTime();

  useEffect(() => {
    if (isInView && latestNoticeTime) saveReadMarker(userId, INBOX_MARKER_ID);
  }, [isInView, latestNoticeTime, userId]);

  return (
    <StackScreen title={t('inbox.title')}>
      {!notices && <LoadingState />}
      {notices?.length === 0 && (
        <EmptyState icon="notifications-outline" title={t('common.allDone')} />
      )}
      {notices && notices.length > 0 && (
        <RowGroup>
          {notices.map((notice) => (
            <MenuRow
              key={notice.id}
              icon={getNoticeIcon(notice.kind)}
              label={t(`notices.${notice.kind}`, { name: notice.pseudonym })}
              detail={formatRecentDate(notice.createdAt)}
              accessory={
                newIds.includes(notice.id) ? (
                  <Icon name="ellipse" size={12} tone="accent" />
                ) : undefined
              }
              onPress={() => openNotice(navigation, notice)}
            />
          ))}
        </RowGroup>
      )}
    </StackScreen>
  );
}
