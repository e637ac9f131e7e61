import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { type Building, type BuildingUpdate, updateBuilding } from '../../services/api/buildings';

export function useUpdateBuilding(
  buildingId: string,
): UseMutationResult<Building, Error, BuildingUpdate> {
  const { http, progress } = useAccount();
  return useMutation({
    mutationFn: body => updateBuilding(http, buildingId, body),
    onSuccess: building => progress.applyBuildings([building]),
  });
}
