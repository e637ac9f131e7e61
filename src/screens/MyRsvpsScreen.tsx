import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventList } from '../components/events/EventList';
import { NoRsvps } from '../components/events/NoRsvps';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { useGoingEvents } from '../hooks/events/useEvents';
import type { ScreenProps } from '../navigation/stack';

export function MyRsvpsScreen({ navigation }: ScreenProps<'MyRsvps'>): ReactElement {
  const { t } = useTranslation();
  const query = useGoingEvents();
  return (
    <Screen header={<Header title={t('profile.myRsvps')} />} savedAt={query.dataUpdatedAt}>
      <EventList
        query={query}
        emptyState={<NoRsvps onBrowse={() => navigation.popTo('Tabs', { screen: 'Events' })} />}
      />
    </Screen>
  );
}
