import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Schemas } from '../../services/api/types';
import { RowGroup } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function PostEventLink({ event }: { event: Schemas['FeaturedEvent'] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateFormat = useDateFormat();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={CalendarDays} tone={event.cancelled ? 'danger' : 'primary'} />}
        title={event.title}
        subtitle={
          event.cancelled ? t('events.phases.cancelled') : dateFormat.formatDateTime(event.startsAt)
        }
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      />
    </RowGroup>
  );
}
