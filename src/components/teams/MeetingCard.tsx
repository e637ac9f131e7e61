import Navigation from 'lucide-react-native/icons/navigation';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../constants/theme';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useDirections } from '../../hooks/useDirections';
import type { Team } from '../../services/api/teams';
import { PinMap } from '../map/PinMap';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export const MeetingCard = memo(({ team }: { team: Team }): ReactElement => {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const openDirections = useDirections();
  const point = { lat: team.meetLat, lng: team.meetLng };
  return (
    <Card style={styles.card}>
      <PinMap point={point} label={team.meetPlace} style={styles.map} />
      <ListRow
        title={team.meetPlace}
        subtitle={dateFormat.formatDateTime(team.meetAt)}
        trailing={
          <Button
            label={t('common.directions')}
            accessibilityLabel={t('common.directionsTo', { place: team.meetPlace })}
            icon={Navigation}
            variant="tinted"
            size="compact"
            onPress={() => openDirections(point, team.meetPlace)}
          />
        }
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 2 },
  map: { height: 110, borderRadius: radii.input },
});
