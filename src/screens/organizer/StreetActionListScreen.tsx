import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodSegments } from '../../components/organizer/PeriodSegments';
import { RecordListScreen } from '../../components/organizer/RecordListScreen';
import { ListRow } from '../../components/ui/ListRow';
import { useRecordSearch } from '../../hooks/organizer/useRecordSearch';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { ScreenProps } from '../../navigation/stack';
import type { Schemas } from '../../services/api/types';

export function StreetActionListScreen({
  navigation,
}: ScreenProps<'StreetActionList'>): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const [isPast, setIsPast] = useState(false);
  return (
    <RecordListScreen
      kind="streetAction"
      source={useRecordSearch<Schemas['StreetActionRead']>('/street-actions', {
        past: isPast,
        limit: 50,
      })}
      filters={<PeriodSegments isPast={isPast} onChange={setIsPast} />}
      action={{
        label: t('records.streetAction.new'),
        onPress: () => navigation.navigate('StreetActionForm', {}),
      }}
      renderRow={action => (
        <ListRow
          title={action.title}
          subtitle={`${dateFormat.formatDateTime(action.startsAt)}\n${action.meetPlace}`}
          onPress={() => navigation.navigate('StreetActionForm', { id: action.id })}
        />
      )}
    />
  );
}
