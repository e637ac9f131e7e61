import { t } from '../i18n';
import type { Point } from './geo';

const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_MILE = 1609.344;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Point, to: Point): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Nearest first. Items at the same distance keep their order. */
export function sortByDistance<Item extends Point>(items: Item[], origin: Point): Item[] {
  return items
    .map((item, index) => ({ item, index, distance: getDistanceMeters(origin, item) }))
    .sort((a, b) => a.distance - b.distance || a.index - b.index)
    .map(({ item }) => item);
}

/** "0.2 mi away" or "14 km away". A coarse position justifies no finer precision. */
export function formatDistance(meters: number, usesMetricSystem: boolean): string {
  const value = meters / (usesMetricSystem ? 1000 : METERS_PER_MILE);
  const distance = value < 10 ? Math.max(0.1, Math.round(value * 10) / 10) : Math.round(value);
  return t(usesMetricSystem ? 'streetActions.kilometersAway' : 'streetActions.milesAway', {
    distance,
  });
}
