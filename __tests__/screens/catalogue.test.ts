import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { CATALOGUE } from '../../e2e/support/catalogue';

it('lists every screen in the catalogue of the screenshots and the accessibility tests', () => {
  const screenNames = readdirSync(join(__dirname, '../../src/screens'), { recursive: true })
    .filter(path => path.endsWith('.tsx'))
    .map(path => basename(path, 'Screen.tsx'));
  const cataloguedNames = new Set(CATALOGUE.map(entry => entry.name.split('-')[0]));

  expect([...cataloguedNames].sort()).toEqual(screenNames.sort());
});
