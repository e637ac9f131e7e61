import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { MovementEvent } from '../../services/api/events';
import { DoorShape } from '../ui/DoorShape';
import { HeroCard } from '../ui/HeroCard';
import { Row } from '../ui/Layout';
import { MetaLine } from '../ui/MetaLine';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { RsvpButton } from './RsvpButton';

const DOOR_SIZE = { width: 70, height: 110 };

export function FeaturedEventCard({
  event,
  width,
}: {
  event: MovementEvent;
  width: number;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const startTime = useDateFormat().formatDateTime(event.startsAt);
  return (
    <HeroCard style={{ width }}>
      <View aria-hidden style={styles.door}>
        <Svg {...DOOR_SIZE}>
          <DoorShape x={0} y={0} {...DOOR_SIZE} fill={colors.blueTrack} stroke={colors.blue} />
        </Svg>
      </View>
      <Touchable
        label={`${event.title}, ${startTime}, ${event.placeName}`}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
        style={styles.summary}
      >
        <Text variant="chip" color="lime" style={styles.startTime}>
          {startTime}
        </Text>
        <Text variant="section" color="onBlue" numberOfLines={3}>
          {event.title}
        </Text>
        <MetaLine icon={MapPin} text={event.placeName} color="onBlue" />
      </Touchable>
      <Row spread wrap>
        <Text variant="meta" color="onBlue">
          {t('events.goingCount', { count: event.goingCount })}
        </Text>
        <RsvpButton event={event} variant="onHero" size="compact" />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  door: { position: 'absolute', right: spacing.md, bottom: 0, opacity: 0.55 },
  summary: { flexGrow: 1, gap: 2 },
  startTime: { marginBottom: spacing.sm, textTransform: 'uppercase' },
});
