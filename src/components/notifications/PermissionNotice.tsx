import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../contexts/RuntimeContext';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { useProfile } from '../../hooks/profile/useProfile';
import { NoticeRow } from '../ui/NoticeRow';

/** Shown while notifications are on for the account but not allowed on this phone. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useDevice();
  const { pushEnabled } = useProfile();
  const { isGranted, requestPermission } = useNotificationPermission();
  const [isDenied, setIsDenied] = useState(false);

  if (!pushEnabled || isGranted !== false) {
    return null;
  }
  return isDenied ? (
    <NoticeRow
      message={t('notifications.allowInSettings')}
      icon={BellOff}
      tone="warning"
      onPress={() => links.openSettings()}
    />
  ) : (
    <NoticeRow
      message={t('notifications.allow')}
      icon={BellRing}
      tone="primary"
      onPress={async () => setIsDenied(!(await requestPermission()))}
    />
  );
}
