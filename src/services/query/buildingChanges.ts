import type { Building, BuildingChanges } from '../api/buildings';

/** A change can precede the end of the fetch that missed it by the length of that fetch. */
const OVERLAP_SECONDS = 60;

/** An age instead of an instant, because the phone's clock may differ from the server's. */
export function getMaxChangeAgeSeconds(fetchedAt: number): number {
  return Math.max(0, Math.ceil((Date.now() - fetchedAt) / 1000)) + OVERLAP_SECONDS;
}

/** Returns null when the result differs from the server's list, which must then be downloaded. */
export function applyBuildingChanges(
  buildings: Building[],
  changes: BuildingChanges,
): Building[] | null {
  const changesById = new Map(changes.buildings.map(building => [building.id, building]));
  const updatedBuildings = buildings.map(building => changesById.get(building.id) ?? building);
  return computeChecksum(updatedBuildings) === changes.checksum ? updatedBuildings : null;
}

function computeChecksum(buildings: Building[]): number {
  return buildings.reduce(
    (sum, { id, version }) => sum + parseInt(id.slice(0, 8), 16) + version,
    0,
  );
}
