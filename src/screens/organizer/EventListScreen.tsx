import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodSegments } from '../../components/organizer/PeriodSegments';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { ListRow } from '../../components/ui/ListRow';
import { useRecordSearch } from '../../hooks/organizer/useRecordSearch';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { ScreenProps } from '../../navigation/stack';
import type { Schemas } from '../../services/api/types';

export function EventListScreen({ navigation }: ScreenProps<'EventList'>): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const [isPast, setIsPast] = useState(false);
  return (
    <RecordListScreen
      kind="event"
      source={useRecordSearch<Schemas['EventRead']>('/events', { past: isPast })}
      filters={<PeriodSegments isPast={isPast} onChange={setIsPast} />}
      action={{
        label: t('records.event.new'),
        onPress: () => navigation.navigate('EventForm', {}),
      }}
      renderRow={event => (
        <ListRow
          title={event.title}
          subtitle={dateFormat.formatDateTime(event.startsAt)}
          chips={[
            event.cancelled && { label: t('records.event.cancelled'), tone: 'danger' },
            event.featured && { label: t('records.event.featured') },
          ]}
          onPress={() => navigation.navigate('EventForm', { id: event.id })}
        />
      )}
    />
  );
}
