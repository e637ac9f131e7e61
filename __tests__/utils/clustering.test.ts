import { ClusterIndex, MAX_MARKER_COUNT } from '../../src/utils/clustering';
import { getBounds } from '../../src/utils/geo';

function createGrid(pointCount, stepDegrees) {
  const columnCount = Math.ceil(Math.sqrt(pointCount));
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: 40.8 + Math.floor(index / columnCount) * stepDegrees,
    lng: -73.95 + (index % columnCount) * stepDegrees,
  }));
}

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
