import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Building, BuildingProgress } from '../api/buildings';
import type { Campaign } from '../api/campaigns';
import type { DoorLog } from '../api/doorLogs';
import type { Street } from '../api/streets';
import type { Schemas } from '../api/types';
import { buildingKeys, campaignKeys, doorLogKeys } from '../query/campaignKeys';
import type { PagedData } from '../query/recordCache';
import { updateQueries } from '../query/updateQueries';

interface Versioned {
  id: string;
  version: number;
}

/** Returns the logs of a query under `doorLogKeys.all`, which is either a list or paged. */
function getCachedLogs({ state }: Query): DoorLog[] {
  const data = state.data as DoorLog[] | PagedData<DoorLog> | undefined;
  return Array.isArray(data) ? data : (data?.pages.flatMap(page => page.items) ?? []);
}

/**
 * Writes pushed totals into the query cache. It also remembers them, because a response that was
 * already in flight can arrive later with older values.
 */
export class LiveProgress {
  private readonly latestRecords = new Map<string, Versioned>();
  private readonly latestFrames = new Map<string, Schemas['TotalFrame']>();

  constructor(private readonly queryClient: QueryClient) {}

  /** Returns `record` with the pushed values, if their version is higher. */
  readonly applyLatest = <Item extends Versioned>(record: Item): Item => {
    const latest = this.latestRecords.get(record.id);
    return !latest || latest.version <= record.version ? record : { ...record, ...latest };
  };

  /**
   * A campaign has no version. Call this before a request; the returned function gives a fetched
   * campaign the total of any frame that arrived meanwhile.
   */
  trackCampaignTotals(): (campaign: Campaign) => Campaign {
    const earlierFrames = new Set(this.latestFrames.values());
    return campaign => {
      const frame = this.latestFrames.get(campaign.id);
      return frame && !earlierFrames.has(frame)
        ? { ...campaign, doorsKnocked: frame.doorsKnocked }
        : campaign;
    };
  }

  applyFrame(frame: Schemas['TotalFrame']): void {
    const { campaignId, doorsKnocked } = frame;
    this.latestFrames.set(campaignId, frame);
    this.queryClient.setQueryData<Campaign>(
      campaignKeys.detail(campaignId),
      campaign => campaign && { ...campaign, doorsKnocked },
    );
    this.updateLists<Campaign>(campaignKeys.lists, campaign =>
      campaign.id === campaignId ? { ...campaign, doorsKnocked } : campaign,
    );
    this.recordLatest(frame.streets);
    this.updateLists<Street>(campaignKeys.streets(campaignId), this.applyLatest);
    this.applyBuildings(frame.buildings ?? []);
    // Frames can arrive faster than responses, so a refetch in progress is left to finish.
    this.queryClient.invalidateQueries(
      { queryKey: doorLogKeys.rejectedInCampaign(campaignId) },
      { cancelRefetch: false },
    );
  }

  applyBuildings(buildings: BuildingProgress[]): void {
    const changedBuildings = buildings.filter(building => this.isNewVersion(building));
    if (changedBuildings.length === 0) {
      return;
    }
    this.recordLatest(changedBuildings);
    const buildingIds = new Set(changedBuildings.map(building => building.id));
    const teamIds = new Set<string | null>();
    this.updateLists<Building>(buildingKeys.lists, building => {
      const updatedBuilding = this.applyLatest(building);
      if (updatedBuilding !== building) {
        teamIds.add(building.teamId);
      }
      return updatedBuilding;
    });
    this.invalidateLogs(buildingIds, teamIds);
  }

  /** Versions restart when a server is restored from a backup, which also drops its sockets. */
  clearLatest(): void {
    this.latestRecords.clear();
    this.latestFrames.clear();
  }

  private isNewVersion({ id, version }: Versioned): boolean {
    return version > (this.latestRecords.get(id)?.version ?? -Infinity);
  }

  private recordLatest(records: Versioned[]): void {
    records.forEach(record => this.latestRecords.set(record.id, this.applyLatest(record)));
  }

  private updateLists<Item>(queryKey: QueryKey, update: (item: Item) => Item): void {
    updateQueries<Item[]>(this.queryClient, queryKey, items => {
      const updatedItems = items.map(update);
      return updatedItems.some((item, index) => item !== items[index]) ? updatedItems : items;
    });
  }

  /**
   * Refetches the log lists of the changed buildings and of their teams, which have that id in
   * their key, and every other list that holds one of their logs: a team keeps the logs that it
   * made when a building moves to another team.
   */
  private invalidateLogs(buildingIds: Set<unknown>, teamIds: Set<unknown>): void {
    this.queryClient.invalidateQueries({
      queryKey: doorLogKeys.all,
      predicate: query =>
        query.queryKey.some(part => buildingIds.has(part) || teamIds.has(part)) ||
        getCachedLogs(query).some(log => buildingIds.has(log.buildingId)),
    });
  }
}
