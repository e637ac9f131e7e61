import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EventList } from '../components/events/EventList';
import { NoRsvps } from '../components/events/NoRsvps';
import { EmptyState } from '../components/ui/EmptyState';
import { TabHeader } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { Segments } from '../components/ui/Segments';
import { spacing } from '../constants/theme';
import { useEvents, useGoingEvents } from '../hooks/events/useEvents';

export function EventsScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<'all' | 'going'>('all');
  const queries = { all: useEvents(), going: useGoingEvents() };
  return (
    <Screen header={<TabHeader title={t('tabs.Events')} />} savedAt={queries[filter].dataUpdatedAt}>
      <View style={styles.filter}>
        <Segments
          options={[
            { value: 'all', label: t('events.all') },
            { value: 'going', label: t('events.going') },
          ]}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <EventList
        key={filter}
        query={queries[filter]}
        emptyState={
          filter === 'going' ? (
            <NoRsvps onBrowse={() => setFilter('all')} />
          ) : (
            <EmptyState
              icon={CalendarDays}
              title={t('events.emptyTitle')}
              message={t('events.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
