import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '../components/notifications/NotificationRow';
import { PermissionNotice } from '../components/notifications/PermissionNotice';
import { Divider } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { PagedList } from '../components/ui/PagedList';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { Skeleton } from '../components/ui/Skeleton';
import { useInbox, useMarkAllRead, useUnreadCount } from '../hooks/notifications/useInbox';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import type { ScreenProps } from '../navigation/stack';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh();
  const query = useInbox();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const settingsAction = {
    label: t('notifications.settings'),
    onPress: () => navigation.navigate('NotificationSettings'),
  };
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
      <IconButton icon={Settings} {...settingsAction} />
    </Header>
  );

  return (
    <Screen header={header} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton rowCount={7} />}>
        {notifications =>
          notifications.length === 0 ? (
            <ScrollBody refreshControl={refreshControl}>
              <EmptyState
                icon={Bell}
                title={t('notifications.emptyTitle')}
                message={t('notifications.emptyMessage')}
                action={{ ...settingsAction, label: t('notifications.choose') }}
              />
            </ScrollBody>
          ) : (
            <PagedList
              query={query}
              data={notifications}
              keyExtractor={notification => notification.id}
              renderItem={({ item }) => <NotificationRow notification={item} />}
              ItemSeparatorComponent={Divider}
              ListHeaderComponent={PermissionNotice}
              ListHeaderComponentStyle={undefined}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
