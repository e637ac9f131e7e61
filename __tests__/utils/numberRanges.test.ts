import { formatNumberRanges } from '../../src/utils/numberRanges';

it('joins consecutive numbers into ranges', () => {
  expect(formatNumberRanges([2, 3, 4, 9, 11, 12])).toBe('2–4, 9, 11–12');
});
