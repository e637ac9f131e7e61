import type { Building } from '../services/api/buildings';

/** Section `number` of `count`, starting at 1. */
export interface WalkSection {
  number: number;
  count: number;
}

export const WHOLE_WALK: WalkSection = { number: 1, count: 1 };

export function countDoors(buildings: Building[]): number {
  return buildings.reduce((sum, building) => sum + building.doorCount, 0);
}

/**
 * Cuts the walk into stretches of equal doors. A building belongs to the one that holds its middle
 * door. Knocked doors count too, so that all phones agree on the cuts without a connection.
 */
export function getSectionBuildings(walk: Building[], { number, count }: WalkSection): Building[] {
  const doorsPerSection = countDoors(walk) / count;
  let doorsSoFar = 0;
  const stops = walk.map(building => {
    doorsSoFar += building.doorCount;
    const middleDoor = doorsSoFar - building.doorCount / 2;
    return {
      building,
      lastDoor: doorsSoFar,
      sectionNumber: Math.ceil(middleDoor / doorsPerSection),
    };
  });
  const ownStops = stops.filter(stop => stop.sectionNumber === number);
  // A section that lies within one large building shares that building.
  const sharedStop = stops.find(stop => stop.lastDoor >= (number - 0.5) * doorsPerSection);
  return (ownStops.length === 0 && sharedStop ? [sharedStop] : ownStops).map(stop => stop.building);
}
