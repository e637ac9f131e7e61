import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radii } from '../../constants/theme';
import { createStyles, useTheme } from '../../contexts/ThemeContext';
import { useNextBuilding } from '../../hooks/teams/useNextBuilding';
import { useWalkSection } from '../../hooks/teams/useWalkSection';
import type { Building } from '../../services/api/buildings';
import type { Team } from '../../services/api/teams';
import { getBounds } from '../../utils/geo';
import { BuildingsMap } from '../map/BuildingsMap';
import { buildPinMarker } from '../map/PinMap';

const MIN_SPAN_DEGREES = 0.0012;
const NEXT_MARK_SIZE = 30;

function NextMark(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.nextMark}>
      <DoorOpen size={16} color={colors.blue} />
    </View>
  );
}

/** The buildings of the user's section, joined in walk order, with the next one highlighted. */
export function WalkMap({ team }: { team: Team }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { section, buildings } = useWalkSection(team.id);
  const nextBuilding = useNextBuilding(team.id);
  const meetingPoint = { lat: team.meetLat, lng: team.meetLng };
  const route =
    section.number === 1 || buildings.length === 0 ? [meetingPoint, ...buildings] : buildings;

  function openBuilding({ id, campaignId, teamId }: Building): void {
    navigation.navigate('BuildingLog', { campaignId, teamId, buildingId: id });
  }

  const markers = [buildPinMarker(meetingPoint, team.meetPlace)];
  if (nextBuilding) {
    markers.push({
      id: `next:${nextBuilding.id}`,
      point: { lat: nextBuilding.lat, lng: nextBuilding.lng },
      label: t('teams.next', { address: nextBuilding.address }),
      view: <NextMark />,
      viewKey: 'next',
      size: NEXT_MARK_SIZE,
      onPress: () => openBuilding(nextBuilding),
    });
  }

  return (
    <BuildingsMap
      buildings={buildings.filter(building => building !== nextBuilding)}
      bounds={getBounds(route, MIN_SPAN_DEGREES)}
      polylines={route.length > 1 ? [{ id: 'walk', points: route, color: colors.primary }] : []}
      markers={markers}
      onBuildingPress={openBuilding}
      // Clusters would hide the route.
      isClustered={false}
      isInteractive
      style={styles.map}
    />
  );
}

const useStyles = createStyles(colors => ({
  map: { flex: 1 },
  nextMark: {
    width: NEXT_MARK_SIZE,
    height: NEXT_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.blue,
    backgroundColor: colors.lime,
  },
}));
