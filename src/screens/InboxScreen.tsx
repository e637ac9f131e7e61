import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '../components/notifications/NotificationRow';
import { Divider } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { PagedList } from '../components/ui/PagedList';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useInbox, useMarkAllRead, useUnreadCount } from '../hooks/notifications/useInbox';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useInbox();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const header = (
    <Header title={t('notifications.title')}>
      {unreadCount > 0 && (
        <IconButton
          label={t('notifications.markAllRead')}
          icon={CheckCheck}
          color="primary"
          isDisabled={markAllRead.isPending}
          onPress={markAllRead.mutate}
        />
      )}
    </Header>
  );

  return (
    <Screen header={header} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton rowCount={7} />}>
        {notifications => (
          <PagedList
            query={query}
            data={notifications}
            keyExtractor={notification => notification.id}
            renderItem={({ item }) => <NotificationRow notification={item} />}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <EmptyState
                icon={Bell}
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
