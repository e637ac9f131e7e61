import { buildCsvFileName } from '../../src/utils/fileNames';

it('removes path separators from a title', () => {
  expect(buildCsvFileName('Signers: ../Café 24/7?')).toBe('signers-café-24-7.csv');
});
