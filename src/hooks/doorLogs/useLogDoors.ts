import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import { useAccount } from '../../contexts/AccountContext';
import type { Building } from '../../services/api/buildings';
import type { DoorCounts } from '../../services/api/doorLogs';

/** Succeeds once the log is stored on the phone. The outbox sends it. */
export function useLogDoors(building: Building): UseMutationResult<void, Error, DoorCounts> {
  const { outbox } = useAccount();
  return useMutation({
    mutationFn: counts =>
      outbox.addEntry({
        kind: 'doorLog',
        log: {
          ...counts,
          id: uuid.v4(),
          buildingId: building.id,
          loggedAt: new Date().toISOString(),
        },
        campaignId: building.campaignId,
        address: building.address,
      }),
    meta: { showsOwnError: true },
  });
}
