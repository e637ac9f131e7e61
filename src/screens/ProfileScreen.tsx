import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountActions } from '../components/profile/AccountActions';
import { AppearancePicker } from '../components/profile/AppearancePicker';
import { ProfileHeader } from '../components/profile/ProfileHeader';
import { ProfileLinks } from '../components/profile/ProfileLinks';
import { ProfileStats } from '../components/profile/ProfileStats';
import { TabHeader } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { NoticeRow } from '../components/ui/NoticeRow';
import { Screen } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { useIsOrganizer, useProfileQuery } from '../hooks/profile/useProfile';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh();
  const isOrganizer = useIsOrganizer();
  const query = useProfileQuery();
  useRefetchOnFocus(query);

  return (
    <Screen
      header={
        <TabHeader title={t('tabs.Profile')}>
          <IconButton
            label={t('profile.editTitle')}
            icon={Pencil}
            onPress={() => navigation.navigate('EditProfile')}
          />
        </TabHeader>
      }
      savedAt={query.dataUpdatedAt}
    >
      <ScrollBody refreshControl={refreshControl}>
        <ProfileHeader />
        <ProfileStats />
        {isOrganizer && (
          <NoticeRow
            message={t('profile.organizerTools')}
            icon={Wrench}
            tone="primary"
            onPress={() => navigation.navigate('OrganizerTools')}
          />
        )}
        <ProfileLinks />
        <AppearancePicker />
        <AccountActions />
      </ScrollBody>
    </Screen>
  );
}
