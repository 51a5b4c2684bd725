import Bell from 'lucide-react-native/icons/bell';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadableContent } from '../../components/common/LoadableContent';
import { OfflineNotice } from '../../components/common/OfflineNotice';
import { RowGroup } from '../../components/common/RowGroup';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  ScreenContent,
  ScreenLayout,
} from '../../components/common/ScreenLayout';
import { NoticeRow } from '../../components/notices/NoticeRow';
import { useInbox } from '../../hooks/notices/useInbox';
import { useOpenNoticeTarget } from '../../hooks/notices/useOpenNoticeTarget';
import type { RouteProps } from '../../types/routes';

export function InboxScreen({ navigation }: RouteProps<'Inbox'>) {
  const inbox = useInbox();
  const openTarget = useOpenNoticeTarget();
  return (
    <ScreenLayout>
      <ScreenHeader title="Inbox" onBack={navigation.goBack} />
      <OfflineNotice />
      <ScreenContent>
        <LoadableContent source={inbox.notices} subject="your messages">
          {notices =>
            notices.length === 0 ? (
              <EmptyState
                icon={Bell}
                title="No messages"
                message="We’ll tell you here when something needs your attention."
              />
            ) : (
              <RowGroup>
                {notices.map(notice => (
                  <NoticeRow
                    key={notice.id}
                    notice={notice}
                    isNew={
                      !notice.isSeen || inbox.newNoticeIds.includes(notice.id)
                    }
                    onOpenTarget={openTarget}
                  />
                ))}
              </RowGroup>
            )
          }
        </LoadableContent>
      </ScreenContent>
    </ScreenLayout>
  );
}
