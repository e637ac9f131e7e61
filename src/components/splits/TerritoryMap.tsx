import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { avatarColors, lightAvatarColors, spacing } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import type { MapMarker } from '../../device/componentProps';
import type { SplitTeam } from '../../services/api/planning';
import { getPaletteColor } from '../../utils/colors';
import { type Bounds, getBounds, getPolygonCorners, type Point } from '../../utils/geo';
import { MapFrame } from '../map/MapFrame';
import { TeamAvatar } from '../ui/Avatar';

const LABEL_SIZE = 26;
/** More labels than this would hide the outlines. They appear as the user zooms in. */
const MAX_LABEL_COUNT = 60;

interface Props {
  teams: SplitTeam[];
}

function buildLabel({ name, centerLat, centerLng }: SplitTeam, index: number): MapMarker {
  const number = String(index + 1);
  return {
    id: number,
    point: { lat: centerLat, lng: centerLng },
    label: name,
    view: <TeamAvatar id={number} name={number} size={LABEL_SIZE} />,
    viewKey: number,
    size: LABEL_SIZE,
  };
}

function isWithinBounds({ lat, lng }: Point, { north, south, east, west }: Bounds): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export const TerritoryMap = memo(({ teams }: Props): ReactElement => {
  const { t } = useTranslation();
  const palette = useTheme().scheme === 'dark' ? lightAvatarColors : avatarColors;
  const height = useWindowDimensions().height * 0.44;
  const polygons = teams.map(({ outline }, index) => ({
    id: String(index),
    points: getPolygonCorners(outline),
    color: getPaletteColor(index, palette),
  }));
  const bounds = getBounds(polygons.flatMap(polygon => polygon.points));
  const [visibleBounds, setVisibleBounds] = useState(bounds);
  const labels = teams.map(buildLabel).filter(({ point }) => isWithinBounds(point, visibleBounds));

  return (
    <MapFrame
      label={t('splits.mapLabel')}
      bounds={bounds}
      isInteractive
      polygons={polygons}
      markers={labels.length <= MAX_LABEL_COUNT ? labels : []}
      onVisibleBoundsChange={setVisibleBounds}
      style={[styles.map, { height }]}
    />
  );
});

const styles = StyleSheet.create({
  map: { marginHorizontal: -spacing.lg, marginTop: -spacing.lg },
});
