import { type Building, listCampaignBuildings } from '../api/buildings';
import type { Account } from '../runtime/Account';
import { buildingKeys } from './campaignKeys';

/**
 * Downloads a campaign's buildings, which can take seconds. Meanwhile the query shows the stored
 * list, and without one the first page goes into its own query.
 */
export async function fetchCampaignBuildings(
  { http, queryClient, persister, progress }: Account,
  campaignId: string,
  signal: AbortSignal,
): Promise<Building[]> {
  const queryKey = buildingKeys.ofCampaign(campaignId);
  const hasData = (): boolean => queryClient.getQueryData(queryKey) !== undefined;

  const storedList = hasData() ? null : await persister.readChunkedList<Building>(queryKey);
  if (storedList && !hasData()) {
    const { items, updatedAt } = storedList;
    queryClient.setQueryData(queryKey, items.map(progress.applyLatest), { updatedAt });
  }

  const buildings = await listCampaignBuildings(http, campaignId, {
    signal,
    onFirstPage(items) {
      if (!hasData()) {
        queryClient.setQueryData(
          buildingKeys.firstPage(campaignId),
          items.map(progress.applyLatest),
        );
      }
    },
  });
  return buildings.map(progress.applyLatest);
}
