import { getSectionBuildings } from '../../src/utils/walkSections';

function listSections(doorCounts, count) {
  const walk = doorCounts.map(doorCount => ({ doorCount }));
  return Array.from({ length: count }, (_, index) =>
    getSectionBuildings(walk, { number: index + 1, count }).map(building => building.doorCount),
  );
}

it('cuts the walk into consecutive sections of equal doors', () => {
  expect(listSections([2, 3, 5, 10, 6, 4], 3)).toEqual([[2, 3, 5], [10], [6, 4]]);
});

it('shares a building that is larger than a section', () => {
  expect(listSections([10, 30], 4)).toEqual([[10], [30], [30], [30]]);
});

it('has only empty sections for an empty walk', () => {
  expect(listSections([], 2)).toEqual([[], []]);
});
