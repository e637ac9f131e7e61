import { randomUUID } from 'node:crypto';

export function buildEntry(building, knocked) {
  const log = {
    id: randomUUID(),
    buildingId: building.id,
    knocked,
    answered: 0,
    notHome: 0,
    refused: 0,
    loggedAt: new Date().toISOString(),
  };
  return { kind: 'doorLog', log, campaignId: building.campaignId, address: building.address };
}
