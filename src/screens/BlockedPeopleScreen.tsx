import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/ui/Avatar';
import { Button } from '../components/ui/Button';
import { RowGroupItem } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { List } from '../components/ui/List';
import { ListRow } from '../components/ui/ListRow';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useBlockedUsers, useUnblockUser } from '../hooks/profile/useBlocks';
import type { BlockedUser } from '../services/api/blocks';

function BlockedUserRow({ userId, displayName }: BlockedUser): ReactElement {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser();
  return (
    <ListRow
      leading={<Avatar id={userId} name={displayName} />}
      title={displayName}
      trailing={
        <Button
          label={t('privacy.unblock')}
          accessibilityLabel={t('privacy.unblockPerson', { name: displayName })}
          variant="tinted"
          size="compact"
          isLoading={unblockUser.isPending && unblockUser.variables === userId}
          onPress={() => unblockUser.mutate(userId)}
        />
      }
    />
  );
}

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  return (
    <Screen header={<Header title={t('privacy.blockedPeople')} />} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton rowCount={3} />}>
        {users =>
          users.length === 0 ? (
            <EmptyState
              icon={Ban}
              title={t('privacy.noBlocksTitle')}
              message={t('privacy.noBlocksMessage')}
            />
          ) : (
            <List
              data={users}
              keyExtractor={user => user.userId}
              renderItem={({ item, index }) => (
                <RowGroupItem index={index} itemCount={users.length}>
                  <BlockedUserRow {...item} />
                </RowGroupItem>
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
