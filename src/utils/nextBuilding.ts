import type { Building } from '../services/api/buildings';

/** Pending doors count here, so that Next works offline. */
export function hasDoorsLeft(building: Building, pendingDoors: Map<string, number>): boolean {
  const knocked = building.doorsKnocked + (pendingDoors.get(building.id) ?? 0);
  return building.status !== 'done' && !building.accessStatus && knocked < building.doorCount;
}

/** Finds the first building with doors left after `currentId`, wrapping to the walk's start. */
export function findNextBuilding(
  walk: Building[],
  pendingDoors: Map<string, number>,
  currentId?: string,
): Building | undefined {
  const currentIndex = walk.findIndex(building => building.id === currentId);
  const candidates = [...walk.slice(currentIndex + 1), ...walk.slice(0, Math.max(currentIndex, 0))];
  return candidates.find(building => hasDoorsLeft(building, pendingDoors));
}
