import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/profile/useProfile';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

export function ProfileLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notificationState = useProfile().pushEnabled
    ? t('notifications.on')
    : t('notifications.off');
  return (
    <RowGroup>
      <ListRow
        icon={CalendarCheck}
        title={t('profile.myRsvps')}
        onPress={() => navigation.navigate('MyRsvps')}
      />
      <ListRow
        icon={Users}
        title={t('profile.myTeams')}
        onPress={() => navigation.navigate('MyTeams')}
      />
      <ListRow
        icon={Bell}
        title={t('notifications.title')}
        extraLabel={notificationState}
        trailing={
          <Text variant="meta" color="textMuted">
            {notificationState}
          </Text>
        }
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </RowGroup>
  );
}
