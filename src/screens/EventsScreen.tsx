import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/ui/EmptyState';
import { TabHeader } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.Events')} />}>
      <EmptyState
        icon={CalendarDays}
        title={t('events.emptyTitle')}
        message={t('events.emptyMessage')}
      />
    </Screen>
  );
}
