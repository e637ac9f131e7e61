import {
  CLUSTER_SIZE,
  ClusterIndex,
  MAX_MARKER_COUNT,
  SINGLE_POINT_SIZE,
} from '../../src/utils/clustering';
import { getBounds } from '../../src/utils/geo';

function createGrid(pointCount, stepDegrees) {
  const columnCount = Math.ceil(Math.sqrt(pointCount));
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: 40.8 + Math.floor(index / columnCount) * stepDegrees,
    lng: -73.95 + (index % columnCount) * stepDegrees,
  }));
}

/** Projects a group's marker onto the screen with the Web Mercator formula. */
function projectMarker({ point, pointIndexes }, { east, west }, mapWidth) {
  const pointsPerRadian = mapWidth / (((east - west) * Math.PI) / 180);
  return {
    x: pointsPerRadian * ((point.lng * Math.PI) / 180),
    y: pointsPerRadian * Math.atanh(Math.sin((point.lat * Math.PI) / 180)),
    radius: (pointIndexes.length > 1 ? CLUSTER_SIZE : SINGLE_POINT_SIZE) / 2,
  };
}

function isOverlapping(a, b) {
  return a !== b && Math.hypot(a.x - b.x, a.y - b.y) < a.radius + b.radius;
}

it.each([288, 320, 390, 430, 768])('overlaps no cluster on a map %i points wide', mapWidth => {
  const points = createGrid(2000, 0.0003);
  const bounds = getBounds(points);

  const groups = new ClusterIndex(points).getGroups(bounds, mapWidth);

  const markers = groups.map(group => projectMarker(group, bounds, mapWidth));
  const clusters = markers.filter(marker => marker.radius === CLUSTER_SIZE / 2);
  expect(clusters.length).toBeGreaterThan(10);
  expect(clusters.filter(a => markers.some(b => isOverlapping(a, b)))).toEqual([]);
});

it('puts every visible point in exactly one group', () => {
  const points = createGrid(2000, 0.0003);

  const groups = new ClusterIndex(points).getGroups(getBounds(points), 390);

  expect(groups.flatMap(group => group.pointIndexes).sort((a, b) => a - b)).toEqual([
    ...points.keys(),
  ]);
});

it('shows single points at street zoom', () => {
  const points = createGrid(9, 0.0001);

  expect(new ClusterIndex(points).getGroups(getBounds(points, 0.001), 390)).toHaveLength(9);
});

it('keeps clustering at street zoom when there would be too many markers', () => {
  const points = createGrid(900, 0.00003);

  const groups = new ClusterIndex(points).getGroups(getBounds(points, 0.001), 390);

  expect(groups.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
});
