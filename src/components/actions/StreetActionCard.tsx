import dayjs from 'dayjs';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { useDevice } from '../../contexts/RuntimeContext';
import { createStyles } from '../../contexts/ThemeContext';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDirections } from '../../hooks/useDirections';
import type { StreetAction } from '../../services/api/streetActions';
import { formatDistance, getDistanceMeters } from '../../utils/distance';
import type { Point } from '../../utils/geo';
import { PinMap } from '../map/PinMap';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Column, Row } from '../ui/Layout';
import { MetaLine } from '../ui/MetaLine';
import { Text } from '../ui/Text';

function DateTile({ date }: { date: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={useDateFormat().formatDay(date)} style={styles.dateTile}>
      <Text variant="chip" color="primary">
        {dayjs(date).format('MMM').toUpperCase()}
      </Text>
      <Text variant="section" color="primary">
        {dayjs(date).date()}
      </Text>
    </View>
  );
}

interface Props {
  action: StreetAction;
  /** The phone's position, when it is known. */
  origin: Point | undefined;
  hasMap: boolean;
}

export function StreetActionCard({ action, origin, hasMap }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locale } = useDevice();
  const dateFormat = useDateFormat();
  const openDirections = useDirections();
  const { id, title, description, startsAt, meetPlace, lat, lng } = action;
  const point = { lat, lng };

  return (
    <Card>
      {hasMap && <PinMap key={id} point={point} label={meetPlace} style={styles.map} />}
      <Row gap="md" style={styles.summary}>
        <DateTile date={startsAt} />
        <Column fill>
          <Text role="heading" variant="row">
            {title}
          </Text>
          <MetaLine
            icon={Clock}
            text={`${dateFormat.formatWeekday(startsAt)}, ${dateFormat.formatTime(startsAt)}`}
          />
          <MetaLine icon={MapPin} text={meetPlace} />
        </Column>
      </Row>
      {description !== '' && <Text variant="excerpt">{description}</Text>}
      <Row wrap>
        {origin && (
          <Chip
            label={formatDistance(getDistanceMeters(origin, point), locale.usesMetricSystem())}
            icon={Footprints}
            tone="neutral"
          />
        )}
        <Button
          label={t('common.directions')}
          accessibilityLabel={t('common.directionsTo', { place: meetPlace })}
          icon={Navigation}
          variant="tinted"
          size="compact"
          onPress={() => openDirections(point, meetPlace)}
          style={styles.directions}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  map: { height: 120, borderRadius: radii.input },
  summary: { alignItems: 'flex-start' },
  dateTile: {
    minWidth: 48,
    alignItems: 'center',
    marginTop: spacing.xs,
    padding: 6,
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
  directions: { marginLeft: 'auto' },
}));
