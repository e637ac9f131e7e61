import { exceedsMegabytes } from '../../src/utils/fileSize';

it('accepts a file of exactly the limit', () => {
  expect(exceedsMegabytes(20 * 1024 * 1024, 20)).toBe(false);
});

it('refuses a file one byte above the limit', () => {
  expect(exceedsMegabytes(20 * 1024 * 1024 + 1, 20)).toBe(true);
});

it('accepts a file of unknown size', () => {
  expect(exceedsMegabytes(null, 20)).toBe(false);
});
