import { isNoticeUnread, type Notice } from '@carrel/common/entities/notice';
import type { ReadMarkersById } from '@carrel/common/entities/preferences';
import { createContext, useMemo, type PropsWithChildren } from 'react';
import { useLiveData } from '../hooks/useLiveData';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { getNoticesSource, getReadMarkersSource } from '../services/inbox';
import { useSession } from './SessionContext';

interface Inbox {
  notices: Notice[] | undefined;
  unreadNotices: Notice[];
  readMarkers: ReadMarkersById | undefined;
}

const InboxContext = createContext<Inbox | null>(null);

export function InboxProvider({ children }: PropsWithChildren) {
  const { userId } = useSession();
  const notices = useLiveData(getNoticesSource(userId));
  const markers = useLiveData(getReadMarkersSource(userId));
  const inbox = useMemo((): Inbox => {
    const readMarkers = markers && Object.fromEntries(markers.map((marker) => [marker.id, marker]));
    const unreadNotices =
      readMarkers && notices?.filter((notice) => isNoticeUnread(notice, readMarkers));
    return { notices, readMarkers, unreadNotices: unreadNotices ?? [] };
  }, [notices, markers]);
  return <InboxContext value={inbox}>{children}</InboxContext>;
}

export const useInbox = () => useRequiredContext(InboxContext);
