import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { MapMarker } from '../../device/componentProps';
import { useClusterIndex } from '../../hooks/buildings/useClusterIndex';
import type { Building } from '../../services/api/buildings';
import {
  CLUSTER_SIZE,
  MAX_MARKER_COUNT,
  type PointGroup,
  SINGLE_POINT_SIZE,
} from '../../utils/clustering';
import { type Bounds, getBounds } from '../../utils/geo';
import { StatusMark } from '../ui/StatusMark';
import { ClusterMark } from './ClusterMark';
import { MapFrame, type MapFrameProps } from './MapFrame';

const CLUSTER_FOCUS_SPAN_DEGREES = 0.001;
/** On a wider map, unclustered neighbours would cover each other at their full size. */
const MAX_FULL_SIZE_SPAN_DEGREES = 0.003;
const REDUCED_POINT_SIZE = 10;

type MappedBuilding = Pick<Building, 'lat' | 'lng' | 'address' | 'status'>;

interface Props<Item> extends Omit<MapFrameProps, 'label' | 'onLayout' | 'onVisibleBoundsChange'> {
  buildings: Item[];
  /** False marks every building at any zoom, up to the limit on markers. */
  isClustered?: boolean;
  onBuildingPress?: (building: Item) => void;
}

/** Buildings as status marks, clustered when zoomed out. A tap on a cluster zooms into it. */
export function BuildingsMap<Item extends MappedBuilding>({
  buildings,
  isClustered = true,
  onBuildingPress,
  bounds,
  markers = [],
  ...frameProps
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [mapWidth, setMapWidth] = useState(useWindowDimensions().width);
  const [focusBounds, setFocusBounds] = useState<Bounds | null>(null);
  const [visibleBounds, setVisibleBounds] = useState(bounds);
  const marksEveryBuilding = !isClustered && buildings.length <= MAX_MARKER_COUNT;
  const index = useClusterIndex(marksEveryBuilding ? [] : buildings);
  const clusteredGroups = useMemo(
    () => index.getGroups(visibleBounds, mapWidth),
    [index, visibleBounds, mapWidth],
  );
  const groups = marksEveryBuilding
    ? buildings.map(({ lat, lng }, i) => ({ point: { lat, lng }, pointIndexes: [i] }))
    : clusteredGroups;
  const isZoomedOut = visibleBounds.east - visibleBounds.west > MAX_FULL_SIZE_SPAN_DEGREES;
  const pointSize = marksEveryBuilding && isZoomedOut ? REDUCED_POINT_SIZE : SINGLE_POINT_SIZE;

  function buildMarker({ point, pointIndexes }: PointGroup): MapMarker {
    const id = `${pointIndexes[0]}:${pointIndexes.length}`;
    const members = pointIndexes.map(i => buildings[i]).filter(member => member !== undefined);
    const [building] = members;
    if (building && members.length === 1) {
      return {
        id,
        point,
        label: `${building.address}, ${t(`buildings.status.${building.status}`)}`,
        view: <StatusMark status={building.status} size={pointSize} />,
        viewKey: `${building.status}:${pointSize}`,
        size: pointSize,
        onPress: () => onBuildingPress?.(building),
      };
    }
    const counts = {
      count: members.length,
      started: members.filter(member => member.status === 'started').length,
      done: members.filter(member => member.status === 'done').length,
    };
    return {
      id,
      point,
      label: t('campaigns.clusterLabel', counts),
      view: <ClusterMark {...counts} />,
      viewKey: `${counts.started}:${counts.done}`,
      size: CLUSTER_SIZE,
      onPress: () => setFocusBounds(getBounds(members, CLUSTER_FOCUS_SPAN_DEGREES)),
    };
  }

  return (
    <MapFrame
      label={t('campaigns.mapLabel')}
      bounds={bounds}
      focusBounds={focusBounds}
      markers={[...groups.map(buildMarker), ...markers]}
      onVisibleBoundsChange={setVisibleBounds}
      // A covered screen can be laid out with no width.
      onLayout={({ nativeEvent }) => setMapWidth(nativeEvent.layout.width || mapWidth)}
      {...frameProps}
    />
  );
}
