import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../components/profile/ProfileForm';
import { TabHeader } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { Logo } from '../components/ui/Logo';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useSignOut } from '../hooks/profile/useSignOut';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Screen
      header={
        <TabHeader title={<Logo />}>
          <IconButton label={t('profile.signOut')} icon={LogOut} onPress={signOut} />
        </TabHeader>
      }
    >
      <ProfileForm submitLabel={t('common.continue')}>
        <Text role="heading" variant="headline">
          {t('auth.setupTitle')}
        </Text>
        <Text color="textMuted">{t('auth.setupMessage')}</Text>
      </ProfileForm>
    </Screen>
  );
}
