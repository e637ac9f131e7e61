import {
  applyBuildingChanges,
  getMaxChangeAgeSeconds,
} from '../../../src/services/query/buildingChanges';

const FIRST = { id: '000000a0-0000-4000-8000-000000000000', version: 1 };
const SECOND = { id: '00000b00-0000-4000-8000-000000000000', version: 3 };

it('replaces a changed building at its index', () => {
  const changed = { ...FIRST, version: 2 };

  const buildings = applyBuildingChanges([FIRST, SECOND], {
    buildings: [changed],
    checksum: 0xba5,
  });

  expect(buildings).toEqual([changed, SECOND]);
});

it.each([
  ['a change that is not listed', 0xba5],
  ['a restored backup', 0xba3],
  ['a deleted building', 0xa1],
])('returns null after %s', (_cause, checksum) => {
  expect(applyBuildingChanges([FIRST, SECOND], { buildings: [], checksum })).toBeNull();
});

it('asks for changes from before the last fetch', () => {
  expect(getMaxChangeAgeSeconds(Date.now() - 300_000)).toBeGreaterThanOrEqual(360);
});

it('asks for a positive age after the clock was set back', () => {
  expect(getMaxChangeAgeSeconds(Date.now() + 3_600_000)).toBe(60);
});
