import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../components/ui/Avatar';
import { RowGroup } from '../components/ui/Card';
import { TabHeader } from '../components/ui/Header';
import { ListRow } from '../components/ui/ListRow';
import { Screen } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useProfile } from '../hooks/profile/useProfile';
import { useSignOut } from '../hooks/profile/useSignOut';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, displayName, email } = useProfile();
  const signOut = useSignOut();
  return (
    <Screen header={<TabHeader title={t('tabs.Profile')} />}>
      <ScrollBody>
        <ListRow
          leading={<Avatar id={id} name={displayName} size={64} />}
          title={displayName}
          subtitle={email}
        />
        <RowGroup>
          <ListRow
            icon={LogOut}
            title={t('profile.signOut')}
            hasChevron={false}
            onPress={signOut}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
