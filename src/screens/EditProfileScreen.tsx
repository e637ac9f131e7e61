import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../components/profile/ProfileForm';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { Text } from '../components/ui/Text';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '../navigation/stack';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation();
  const [isDirty, setIsDirty] = useState(false);
  const leaveScreen = useUnsavedChangesGuard(isDirty);
  return (
    <Screen header={<Header title={t('profile.editTitle')} />}>
      <ProfileForm
        onDirtyChange={setIsDirty}
        submitLabel={t('profile.save')}
        onSaved={() => leaveScreen(navigation.goBack)}
      >
        <Text color="textMuted">{t('auth.setupMessage')}</Text>
      </ProfileForm>
    </Screen>
  );
}
