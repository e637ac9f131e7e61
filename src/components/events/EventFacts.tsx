import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDirections } from '../../hooks/useDirections';
import type { MovementEvent } from '../../services/api/events';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** The event's time, location and attendance. */
export function EventFacts({
  event,
  isClosed,
}: {
  event: MovementEvent;
  isClosed: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const openDirections = useDirections();
  const { startsAt, endsAt, placeName, goingCount } = event;

  function describeAttendance(): string {
    if (isClosed) {
      return t('events.rsvpCount', { count: goingCount });
    }
    return event.isGoing
      ? t('events.attendanceWithMe', { count: goingCount - 1 })
      : t('events.attendance', { count: goingCount });
  }

  return (
    <View style={styles.rows}>
      <ListRow
        leading={<IconTile icon={CalendarDays} />}
        title={dateFormat.formatLongDate(startsAt)}
        subtitle={`${dateFormat.formatTime(startsAt)} – ${dateFormat.formatEnd(startsAt, endsAt)}`}
      />
      <ListRow
        leading={<IconTile icon={MapPin} />}
        title={placeName}
        trailing={
          !isClosed && (
            <Button
              label={t('common.directions')}
              accessibilityLabel={t('common.directionsTo', { place: placeName })}
              variant="link"
              size="compact"
              onPress={() => openDirections(event, placeName)}
            />
          )
        }
      />
      <ListRow leading={<IconTile icon={Users} />} title={describeAttendance()} />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -spacing.sm },
});
