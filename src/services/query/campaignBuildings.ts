import { type Building, getBuildingChanges, listCampaignBuildings } from '../api/buildings';
import type { Account } from '../runtime/Account';
import { applyBuildingChanges, getMaxChangeAgeSeconds } from './buildingChanges';
import { buildingKeys } from './campaignKeys';

/**
 * Shows the stored buildings of a campaign at once, and fetches what changed. The whole list, which
 * can take seconds, is downloaded only when none is stored or the changes do not account for it.
 */
export async function fetchCampaignBuildings(
  account: Account,
  campaignId: string,
  signal: AbortSignal,
): Promise<Building[]> {
  await restoreStoredList(account, campaignId);
  const buildings =
    (await updateCachedList(account, campaignId, signal)) ??
    (await downloadList(account, campaignId, signal));
  return buildings.map(account.progress.applyLatest);
}

function hasCachedList({ queryClient }: Account, campaignId: string): boolean {
  return queryClient.getQueryData(buildingKeys.ofCampaign(campaignId)) !== undefined;
}

async function restoreStoredList(account: Account, campaignId: string): Promise<void> {
  if (hasCachedList(account, campaignId)) {
    return;
  }
  const { queryClient, persister, progress } = account;
  const queryKey = buildingKeys.ofCampaign(campaignId);
  const storedList = await persister.readChunkedList<Building>(queryKey);
  if (storedList && !hasCachedList(account, campaignId)) {
    const { items, updatedAt } = storedList;
    queryClient.setQueryData(queryKey, items.map(progress.applyLatest), { updatedAt });
  }
}

async function updateCachedList(
  { http, queryClient }: Account,
  campaignId: string,
  signal: AbortSignal,
): Promise<Building[] | null> {
  // Read before the request, because a later live frame could be ahead of the response.
  const state = queryClient.getQueryState<Building[]>(buildingKeys.ofCampaign(campaignId));
  if (!state?.data) {
    return null;
  }
  const maxAgeSeconds = getMaxChangeAgeSeconds(state.dataUpdatedAt);
  const changes = await getBuildingChanges(http, campaignId, maxAgeSeconds, signal);
  return applyBuildingChanges(state.data, changes);
}

/** Without a cached list, the first page goes into its own query for the map to start from. */
function downloadList(
  account: Account,
  campaignId: string,
  signal: AbortSignal,
): Promise<Building[]> {
  const { http, queryClient, progress } = account;
  return listCampaignBuildings(http, campaignId, {
    signal,
    onFirstPage(items) {
      if (!hasCachedList(account, campaignId)) {
        queryClient.setQueryData(
          buildingKeys.firstPage(campaignId),
          items.map(progress.applyLatest),
        );
      }
    },
  });
}
