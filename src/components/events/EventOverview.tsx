import CalendarX from 'lucide-react-native/icons/calendar-x';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { MovementEvent } from '../../services/api/events';
import { getEventPhase, isClosedPhase } from '../../utils/agenda';
import { PinMap } from '../map/PinMap';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Layout';
import { LinkedText } from '../ui/LinkedText';
import { NoticeRow } from '../ui/NoticeRow';
import { StickyBar } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Text } from '../ui/Text';
import { EventActions } from './EventActions';
import { EventFacts } from './EventFacts';
import { PHASE_TONES, PhaseChip } from './PhaseChip';
import { RsvpButton } from './RsvpButton';

export function EventOverview({ event }: { event: MovementEvent }): ReactElement {
  const { t } = useTranslation();
  const phase = getEventPhase(event, useCurrentTime());
  const isClosed = isClosedPhase(phase);
  return (
    <>
      <ScrollBody refreshControl={usePullToRefresh()}>
        <PinMap
          point={{ lat: event.lat, lng: event.lng }}
          label={event.placeName}
          style={styles.map}
        />
        {(event.featured || phase !== 'upcoming') && (
          <Row wrap>
            {phase !== 'upcoming' && <PhaseChip phase={phase} />}
            {event.featured && <Chip label={t('events.featured')} icon={Star} />}
          </Row>
        )}
        <Text role="heading" variant="headline">
          {event.title}
        </Text>
        <EventFacts event={event} isClosed={isClosed} />
        <EventActions event={event} isClosed={isClosed} />
        <LinkedText text={event.description} />
      </ScrollBody>
      <StickyBar>
        {isClosed ? (
          <NoticeRow
            icon={CalendarX}
            tone={PHASE_TONES[phase]}
            message={t(`errors.event_${phase}`)}
          />
        ) : (
          <RsvpButton event={event} />
        )}
      </StickyBar>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, margin: -spacing.lg, marginBottom: spacing.xs },
});
