import type { ReactElement } from 'react';
import { DataList } from '@/components/ui/DataList';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Bell, CheckCheck } from '@/components/ui/icons';
import { Pills } from '@/components/ui/Pills';
import { goBack } from '@/hooks/goBack';
import { usePagedList } from '@/hooks/usePagedList';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useToast } from '@/hooks/useToast';
import { useNoticesInfiniteQuery, useReadAllNoticesMutation, useUnreadCountQuery } from '@/store/api/notices';
import { NoticeCard } from './NoticeCard';
import { useOpenNotice } from './useOpenNotice';

const RULES = { unread: ['true'] } as const;

const NO_NOTICES = (
  <EmptyState
    icon={Bell}
    title="No notices yet"
    message="You hear here when a check fails, a finding of yours is due, or an audit is about to be missed."
    action={{ label: 'Back to work', onPress: () => goBack('/') }}
  />
);

export function NoticesScreen(): ReactElement {
  const { filters, setFilters, clearFilters } = useRouteFilters(RULES);
  const list = usePagedList(useNoticesInfiniteQuery({ unread: filters.unread && true }));
  const { data: unreadCount, refetch: recount } = useUnreadCountQuery();
  const [readAll, { isLoading }] = useReadAllNoticesMutation();
  const open = useOpenNotice();
  const toast = useToast();
  const [newest] = list.items;
  const markAllRead = newest && {
    label: 'Mark all read',
    icon: CheckCheck,
    busy: isLoading,
    onPress: () => readAll({ upToId: newest.id }).unwrap().catch(toast.error),
  };
  const allRead = (
    <EmptyState
      icon={CheckCheck}
      tone="success"
      title="You have read everything"
      action={{ label: 'Show all notices', onPress: clearFilters }}
    />
  );
  return (
    <DetailScreen
      narrow
      title="Notices"
      fallback="/"
      scroll={false}
      action={unreadCount ? markAllRead : undefined}
    >
      <DataList
        narrow
        {...list}
        onRefresh={() => Promise.all([list.query.refetch(), recount()])}
        keyOf={({ id }) => id}
        renderCard={(notice) => <NoticeCard notice={notice} onOpen={open} />}
        empty={filters.unread ? allRead : NO_NOTICES}
        header={
          (newest || filters.unread) && (
            <Pills
              label="Notices to show"
              options={[
                { value: 'all', label: 'All' },
                { value: 'unread', label: 'Unread', count: unreadCount },
              ]}
              value={filters.unread ? 'unread' : 'all'}
              onChange={(shown) => (shown === 'all' ? clearFilters() : setFilters({ unread: 'true' }))}
            />
          )
        }
      />
    </DetailScreen>
  );
}
