import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useWalkSection } from '../../hooks/teams/useWalkSection';
import type { Team } from '../../services/api/teams';
import { getBounds } from '../../utils/geo';
import { BuildingsMap } from '../map/BuildingsMap';
import { buildPinMarker } from '../map/PinMap';

const MIN_SPAN_DEGREES = 0.0012;

/** The buildings of the user's section, joined in walk order. */
export function WalkMap({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { section, buildings } = useWalkSection(team.id);
  const meetingPoint = { lat: team.meetLat, lng: team.meetLng };
  const route =
    section.number === 1 || buildings.length === 0 ? [meetingPoint, ...buildings] : buildings;
  return (
    <BuildingsMap
      buildings={buildings}
      bounds={getBounds(route, MIN_SPAN_DEGREES)}
      polylines={route.length > 1 ? [{ id: 'walk', points: route, color: colors.primary }] : []}
      markers={[buildPinMarker(meetingPoint, team.meetPlace)]}
      onBuildingPress={({ id, campaignId, teamId }) =>
        navigation.navigate('BuildingLog', { campaignId, teamId, buildingId: id })
      }
      isInteractive
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
