import type { Schemas } from '../services/api/types';

export interface Point {
  lat: number;
  lng: number;
}

export interface Bounds {
  north: number;
  south: number;
  east: number;
  west: number;
}

const PADDING_RATIO = 0.08;
/** About 450 m of latitude: enough streets around one pin to recognize the place. */
const DEFAULT_MIN_SPAN_DEGREES = 0.004;

function padRange(values: number[], minSpan: number): [number, number] {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  const padding = Math.max((max - min) * PADDING_RATIO, (minSpan - (max - min)) / 2);
  return [min - padding, max + padding];
}

/** Returns bounds with a margin around `points`, which must not be empty. */
export function getBounds(points: Point[], minSpanDegrees = DEFAULT_MIN_SPAN_DEGREES): Bounds {
  const [south, north] = padRange(
    points.map(point => point.lat),
    minSpanDegrees,
  );
  const [west, east] = padRange(
    points.map(point => point.lng),
    minSpanDegrees,
  );
  return { north, south, east, west };
}

/** Returns the corners of the outer ring, without GeoJSON's repeated first position. */
export function getPolygonCorners(polygon: Schemas['AreaPolygon'] | null): Point[] {
  const ring = polygon?.coordinates[0] ?? [];
  return ring.slice(0, -1).map(([lng, lat]) => ({ lat, lng }));
}
