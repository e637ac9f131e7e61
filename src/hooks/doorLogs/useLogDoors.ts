import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import uuid from 'react-native-uuid';
import { useAccount } from '../../contexts/AccountContext';
import type { Building } from '../../services/api/buildings';
import type { DoorCounts } from '../../services/api/doorLogs';

/** Resolves to the log's id once it is stored on the phone. The outbox sends it. */
export function useLogDoors(building: Building): UseMutationResult<string, Error, DoorCounts> {
  const { outbox } = useAccount();
  return useMutation({
    async mutationFn(counts) {
      const id = uuid.v4();
      await outbox.addEntry({
        kind: 'doorLog',
        log: { ...counts, id, buildingId: building.id, loggedAt: new Date().toISOString() },
        campaignId: building.campaignId,
        address: building.address,
      });
      return id;
    },
    meta: { showsOwnError: true },
  });
}
