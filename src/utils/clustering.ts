import Supercluster from 'supercluster';
import type { Bounds, Point } from './geo';

export const MAX_MARKER_COUNT = 300;
/** The diameters of the markers, in points. */
export const CLUSTER_SIZE = 44;
export const SINGLE_POINT_SIZE = 18;
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 48;
const MAX_CLUSTERED_ZOOM = 16;

/** One marker: a single point, or a cluster of several. */
export interface PointGroup {
  point: Point;
  /** Indexes into the points that the index was built from. */
  pointIndexes: number[];
}

/** The distance on screen, in points. `scale` is in points per degree of longitude. */
function getScreenDistance(a: Point, b: Point, scale: number): number {
  const mercatorFactor = 1 / Math.cos((a.lat * Math.PI) / 180);
  return scale * Math.hypot(a.lng - b.lng, (a.lat - b.lat) * mercatorFactor);
}

/**
 * Supercluster works at integer zoom levels and places a cluster at its centroid, so its markers
 * can overlap. Each one that overlaps a larger cluster joins that cluster, which does not move.
 */
function mergeOverlappingGroups(groups: PointGroup[], scale: number): PointGroup[] {
  const largestFirst = [...groups].sort((a, b) => b.pointIndexes.length - a.pointIndexes.length);
  const clusters: PointGroup[] = [];
  const singlePoints: PointGroup[] = [];
  for (const group of largestFirst) {
    const isCluster = group.pointIndexes.length > 1;
    const minDistance = (CLUSTER_SIZE + (isCluster ? CLUSTER_SIZE : SINGLE_POINT_SIZE)) / 2;
    const overlappedCluster = clusters.find(
      cluster => getScreenDistance(cluster.point, group.point, scale) < minDistance,
    );
    if (overlappedCluster) {
      overlappedCluster.pointIndexes = overlappedCluster.pointIndexes.concat(group.pointIndexes);
    } else {
      (isCluster ? clusters : singlePoints).push({ ...group });
    }
  }
  return [...clusters, ...singlePoints];
}

/** Depends on positions only, so a change of status does not require a new index. */
export class ClusterIndex {
  private readonly index: Supercluster<{ pointIndex: number }, object>;

  constructor(private readonly points: Point[]) {
    this.index = new Supercluster({
      extent: TILE_SIZE,
      radius: CLUSTER_RADIUS,
      maxZoom: MAX_CLUSTERED_ZOOM,
    });
    this.index.load(
      points.map(({ lat, lng }, pointIndex) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [lng, lat] },
        properties: { pointIndex },
      })),
    );
  }

  hasPositions(points: Point[]): boolean {
    return (
      points.length === this.points.length &&
      points.every(({ lat, lng }, i) => lat === this.points[i]?.lat && lng === this.points[i]?.lng)
    );
  }

  /** Groups the points within `bounds` for a map that is `mapWidth` wide. */
  getGroups({ north, south, east, west }: Bounds, mapWidth: number): PointGroup[] {
    const scale = mapWidth / (east - west);
    let zoom = Math.round(Math.log2((360 * scale) / TILE_SIZE));
    zoom = Math.min(zoom, MAX_CLUSTERED_ZOOM + 1);
    let features = this.index.getClusters([west, south, east, north], zoom);
    while (features.length > MAX_MARKER_COUNT) {
      zoom -= 1;
      features = this.index.getClusters([west, south, east, north], zoom);
    }
    const groups = features.map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const pointIndexes =
        'cluster' in properties
          ? this.index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties.pointIndex)
          : [properties.pointIndex];
      return { point: { lat, lng }, pointIndexes };
    });
    return mergeOverlappingGroups(groups, scale);
  }
}
