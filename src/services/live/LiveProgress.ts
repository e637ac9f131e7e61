import type { QueryClient } from '@tanstack/react-query';
import type { Building, BuildingProgress } from '../api/buildings';
import type { Campaign } from '../api/campaigns';
import type { Street } from '../api/streets';
import type { Schemas } from '../api/types';
import { buildingKeys, campaignKeys, doorLogKeys } from '../query/campaignKeys';

interface Versioned {
  id: string;
  version: number;
}

/** Returns undefined when no item changed, which makes setQueryData leave the query alone. */
function mapIfChanged<Item>(
  items: Item[] | undefined,
  update: (item: Item) => Item,
): Item[] | undefined {
  const updatedItems = items?.map(update);
  return updatedItems?.some((item, index) => item !== items?.[index]) ? updatedItems : undefined;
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
    if (buildings.length === 0) {
      return;
    }
    this.recordLatest(buildings);
    const changedIds = new Set<unknown>();
    this.updateLists<Building>(buildingKeys.lists, building => {
      const updatedBuilding = this.applyLatest(building);
      if (updatedBuilding !== building) {
        changedIds.add(building.id).add(building.teamId);
      }
      return updatedBuilding;
    });
    // The log lists of a changed building and of its team have that id in their key.
    this.queryClient.invalidateQueries({
      queryKey: doorLogKeys.all,
      predicate: query => query.queryKey.some(part => changedIds.has(part)),
    });
  }

  /** Versions restart when a server is restored from a backup, which also drops its sockets. */
  clearLatest(): void {
    this.latestRecords.clear();
    this.latestFrames.clear();
  }

  private recordLatest(records: Versioned[]): void {
    records.forEach(record => this.latestRecords.set(record.id, this.applyLatest(record)));
  }

  private updateLists<Item>(queryKey: readonly unknown[], update: (item: Item) => Item): void {
    for (const query of this.queryClient.getQueryCache().findAll({ queryKey })) {
      // setQueryData marks a query as fresh, but a frame does not replace a pending refetch.
      const { isInvalidated, dataUpdatedAt } = query.state;
      this.queryClient.setQueryData<Item[]>(query.queryKey, items => mapIfChanged(items, update), {
        updatedAt: dataUpdatedAt,
      });
      if (isInvalidated) {
        query.invalidate();
      }
    }
  }
}
