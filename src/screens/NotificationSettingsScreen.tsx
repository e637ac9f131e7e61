import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionNotice } from '../components/notifications/PermissionNotice';
import { RowGroup } from '../components/ui/Card';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { ScrollBody } from '../components/ui/ScrollBody';
import { SwitchRow } from '../components/ui/SwitchRow';
import { Text } from '../components/ui/Text';
import { useProfile, useUpdateProfile } from '../hooks/profile/useProfile';

type ToggleField = 'pushEnabled' | 'notifyNews' | 'notifyEvents' | 'notifyTeam';

function NotificationToggle({ field }: { field: ToggleField }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const pendingValue = updateProfile.isPending ? updateProfile.variables[field] : undefined;
  const isDisabled = field !== 'pushEnabled' && !profile.pushEnabled;
  return (
    <SwitchRow
      title={t(`notifications.toggles.${field}.title`)}
      subtitle={t(`notifications.toggles.${field}.description`)}
      value={!isDisabled && (pendingValue ?? profile[field])}
      isDisabled={isDisabled}
      onChange={value => updateProfile.mutate({ [field]: value })}
    />
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('notifications.settings')} />}>
      <ScrollBody>
        <PermissionNotice />
        <RowGroup>
          <NotificationToggle field="pushEnabled" />
        </RowGroup>
        <RowGroup>
          <NotificationToggle field="notifyNews" />
          <NotificationToggle field="notifyEvents" />
          <NotificationToggle field="notifyTeam" />
        </RowGroup>
        <Text variant="meta" color="textMuted">
          {t('notifications.whileClosed')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
