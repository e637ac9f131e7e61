import Supercluster from 'supercluster';
import type { Bounds, Point } from './geo';

export const MAX_MARKER_COUNT = 300;
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 48;
const MAX_CLUSTERED_ZOOM = 16;

/** One marker: a single point, or a cluster of several. */
export interface PointGroup {
  id: string;
  point: Point;
  /** Indexes into the points that the index was built from. */
  pointIndexes: number[];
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
    let zoom = Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * (east - west))));
    zoom = Math.min(zoom, MAX_CLUSTERED_ZOOM + 1);
    let features = this.index.getClusters([west, south, east, north], zoom);
    while (features.length > MAX_MARKER_COUNT) {
      zoom -= 1;
      features = this.index.getClusters([west, south, east, north], zoom);
    }
    return features.map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const pointIndexes =
        'cluster' in properties
          ? this.index
              .getLeaves(properties.cluster_id, Infinity)
              .map(leaf => leaf.properties.pointIndex)
          : [properties.pointIndex];
      return { id: `${pointIndexes[0]}:${pointIndexes.length}`, point: { lat, lng }, pointIndexes };
    });
  }
}
