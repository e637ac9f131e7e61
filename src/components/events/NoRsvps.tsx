import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

export function NoRsvps({ onBrowse }: { onBrowse: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CalendarCheck}
      title={t('events.noRsvpsTitle')}
      message={t('events.noRsvpsMessage')}
      action={{ label: t('events.browse'), onPress: onBrowse }}
    />
  );
}
