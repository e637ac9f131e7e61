import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EventOverview } from '../components/events/EventOverview';
import { Header } from '../components/ui/Header';
import { QueryView } from '../components/ui/QueryView';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';
import { useEvent } from '../hooks/events/useEvents';
import type { ScreenProps } from '../navigation/stack';

export function EventDetailScreen({ route }: ScreenProps<'EventDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useEvent(route.params.eventId);
  return (
    <Screen header={<Header title={t('events.title')} />} savedAt={query.dataUpdatedAt}>
      <QueryView query={query} skeleton={<Skeleton blockHeights={[184, 34]} rowCount={3} />}>
        {event => <EventOverview event={event} />}
      </QueryView>
    </Screen>
  );
}
