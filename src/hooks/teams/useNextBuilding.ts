import type { Building } from '../../services/api/buildings';
import { findNextBuilding, hasDoorsLeft } from '../../utils/nextBuilding';
import { useTeamBuildings } from '../buildings/useBuildings';
import { usePendingDoors } from '../doorLogs/useOutboxState';
import { useWalkSection } from './useWalkSection';

/** Returns the building of the user's section that they should knock after `currentId`. */
export function useNextBuilding(
  teamId: string | undefined,
  currentId?: string,
): Building | undefined {
  return findNextBuilding(useWalkSection(teamId).buildings, usePendingDoors(), currentId);
}

export function useIsWalkFinished(teamId: string | undefined): boolean {
  const walk = useTeamBuildings(teamId).data;
  const pendingDoors = usePendingDoors();
  return walk !== undefined && !walk.some(building => hasDoorsLeft(building, pendingDoors));
}
