import type { Schemas } from '../services/api/types';
import type { Point } from './geo';

type Edge = [Point, Point];

/** Positive when `point` is left of `edge`, negative when right, and zero when in line with it. */
function getSide([start, end]: Edge, point: Point): number {
  return (
    (end.lng - start.lng) * (point.lat - start.lat) -
    (end.lat - start.lat) * (point.lng - start.lng)
  );
}

function separatesEnds(edge: Edge, [start, end]: Edge): boolean {
  return getSide(edge, start) * getSide(edge, end) < 0;
}

/** Gives immediate feedback while drawing. The server also refuses outlines that only touch. */
export function findOutlineDefect(corners: Point[]): 'tooFewCorners' | 'crossesItself' | null {
  const [firstCorner] = corners;
  if (!firstCorner || corners.length < 3) {
    return 'tooFewCorners';
  }
  const edges = corners.map((corner, index): Edge => [corner, corners[index + 1] ?? firstCorner]);
  const hasCrossing = edges.some(a => edges.some(b => separatesEnds(a, b) && separatesEnds(b, a)));
  return hasCrossing ? 'crossesItself' : null;
}

export function buildAreaPolygon(corners: Point[]): Schemas['AreaPolygon'] | null {
  const ring = [...corners, ...corners.slice(0, 1)].map(({ lat, lng }): [number, number] => [
    lng,
    lat,
  ]);
  return corners.length === 0 ? null : { type: 'Polygon', coordinates: [ring] };
}
