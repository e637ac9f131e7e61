import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useFontScale } from '../../hooks/useFontScale';
import type { MovementEvent } from '../../services/api/events';
import { getEventPhase, isClosedPhase } from '../../utils/agenda';
import { countDaysFromToday } from '../../utils/DateFormat';
import { Card } from '../ui/Card';
import { Column } from '../ui/Layout';
import { MetaLine } from '../ui/MetaLine';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { PhaseChip } from './PhaseChip';
import { RsvpButton } from './RsvpButton';

/** Below this width, at the default text size, the RSVP button wraps under the summary. */
const MIN_SUMMARY_WIDTH = 200;

function StartTime({ startsAt }: { startsAt: string }): ReactElement {
  const dateFormat = useDateFormat();
  const [clockTime, period] = dateFormat.formatTime(startsAt).split(/\s/);
  const earlierDay = countDaysFromToday(startsAt) < 0 && dateFormat.formatDay(startsAt);
  return (
    <Column style={styles.time}>
      <Text variant="row">{clockTime}</Text>
      <Text variant="caption" color="textMuted">
        {[period, earlierDay].filter(Boolean).join('\n')}
      </Text>
    </Column>
  );
}

export function EventRow({ event, now }: { event: MovementEvent; now: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dateFormat = useDateFormat();
  const fontScale = useFontScale();
  const phase = getEventPhase(event, now);
  const goingCount = t('events.goingCount', { count: event.goingCount });
  const endTime =
    phase === 'running' && t('events.until', { time: dateFormat.formatEnd(now, event.endsAt) });
  const startTime = dateFormat.formatNearDateTime(event.startsAt);

  return (
    <Card style={styles.card}>
      <Touchable
        label={[event.title, startTime, endTime, event.placeName, goingCount]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
      >
        <StartTime startsAt={event.startsAt} />
        <Column fill>
          <Text
            variant="row"
            color={isClosedPhase(phase) ? 'textMuted' : 'text'}
            numberOfLines={3}
            style={event.cancelled && styles.cancelled}
          >
            {event.title}
          </Text>
          {endTime ? <MetaLine icon={Clock} text={endTime} color="warning" /> : null}
          <MetaLine icon={MapPin} text={event.placeName} />
          <MetaLine icon={Users} text={goingCount} />
        </Column>
      </Touchable>
      {isClosedPhase(phase) ? (
        <PhaseChip phase={phase} />
      ) : (
        <RsvpButton event={event} variant="tinted" size="compact" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  summary: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: spacing.md },
  time: { minWidth: 46 },
  cancelled: { textDecorationLine: 'line-through' },
});
