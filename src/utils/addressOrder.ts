import type { Building } from '../services/api/buildings';
import type { Street } from '../services/api/streets';
import { sortNaturally } from './text';

/** Sorts by street, then by house number. */
export function sortByAddress(buildings: Building[], streets: Street[]): Building[] {
  const streetNames = new Map(streets.map(street => [street.id, street.name]));
  return sortNaturally(
    buildings,
    ({ streetId, address }) => `${streetNames.get(streetId) ?? streetId}\n${address}`,
  );
}
