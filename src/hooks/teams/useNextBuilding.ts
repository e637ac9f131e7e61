import type { Building } from '../../services/api/buildings';
import { findNextBuilding } from '../../utils/nextBuilding';
import { useTeamBuildings } from '../buildings/useBuildings';
import { usePendingDoors } from '../doorLogs/useOutboxState';

/** Returns the building of the team's walk that the user should knock after `currentId`. */
export function useNextBuilding(
  teamId: string | undefined,
  currentId?: string,
): Building | undefined {
  const walk = useTeamBuildings(teamId).data ?? [];
  return findNextBuilding(walk, usePendingDoors(), currentId);
}
