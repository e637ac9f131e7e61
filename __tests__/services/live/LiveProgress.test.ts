import { LiveProgress } from '../../../src/services/live/LiveProgress';
import { buildingKeys, campaignKeys, doorLogKeys } from '../../../src/services/query/campaignKeys';
import { createQueryClient } from '../../../src/services/query/queryClient';

let queryClient;
let progress;

function applyFrame(doorsKnocked, streets = []) {
  progress.applyFrame({ type: 'total', campaignId: 'campaign', doorsKnocked, streets });
}

beforeEach(() => {
  queryClient = createQueryClient(jest.fn());
  progress = new LiveProgress(queryClient);
});

it('applies a frame that has no buildings field', () => {
  queryClient.setQueryData(campaignKeys.detail('campaign'), { id: 'campaign', doorsKnocked: 0 });

  applyFrame(5);

  expect(queryClient.getQueryData(campaignKeys.detail('campaign')).doorsKnocked).toBe(5);
});

it('ignores a street with a lower version than the cached one', () => {
  const streets = [{ id: 'street', doorsKnocked: 2, version: 9 }];
  queryClient.setQueryData(campaignKeys.streets('campaign'), streets);

  applyFrame(7, [{ id: 'street', doorsKnocked: 7, version: 8 }]);

  expect(queryClient.getQueryData(campaignKeys.streets('campaign'))).toBe(streets);
});

it("corrects a slow response's street with a newer frame, even to a lower total", () => {
  applyFrame(2, [{ id: 'street', doorsKnocked: 2, version: 9 }]);

  expect(progress.applyLatest({ id: 'street', doorsKnocked: 7, version: 8 }).doorsKnocked).toBe(2);
});

it("corrects a slow response's campaign total with a frame that arrived during the request", () => {
  const applyNewerTotal = progress.trackCampaignTotals();
  applyFrame(12);

  expect(applyNewerTotal({ id: 'campaign', doorsKnocked: 7 }).doorsKnocked).toBe(12);
});

it('prefers a response to a frame that arrived before the request', () => {
  applyFrame(7);
  const applyNewerTotal = progress.trackCampaignTotals();

  expect(applyNewerTotal({ id: 'campaign', doorsKnocked: 12 }).doorsKnocked).toBe(12);
});

describe('a changed building', () => {
  const log = { id: 'log', buildingId: 'building' };

  function applyBuilding() {
    progress.applyBuildings([{ id: 'building', doorsKnocked: 4, version: 2 }]);
  }

  function isInvalidated(queryKey) {
    return queryClient.getQueryState(queryKey).isInvalidated;
  }

  beforeEach(() => {
    queryClient.setQueryData(buildingKeys.ofTeam('newTeam'), [
      { id: 'building', teamId: 'newTeam', doorsKnocked: 0, version: 1 },
    ]);
  });

  it("invalidates its team's logs", () => {
    const queryKey = doorLogKeys.ofTeam('newTeam', 'rejected');
    queryClient.setQueryData(queryKey, []);

    applyBuilding();

    expect(isInvalidated(queryKey)).toBe(true);
  });

  it.each([
    ['rejected', [log]],
    ['synced', { pages: [{ items: [log], nextCursor: null }], pageParams: [null] }],
  ])('invalidates the %s logs of the team that it moved from', (syncState, data) => {
    const queryKey = doorLogKeys.ofTeam('previousTeam', syncState);
    queryClient.setQueryData(queryKey, data);

    applyBuilding();

    expect(isInvalidated(queryKey)).toBe(true);
  });

  it('leaves the logs of an unrelated team', () => {
    const queryKey = doorLogKeys.ofTeam('otherTeam', 'rejected');
    queryClient.setQueryData(queryKey, [{ id: 'otherLog', buildingId: 'otherBuilding' }]);

    applyBuilding();

    expect(isInvalidated(queryKey)).toBe(false);
  });

  it('invalidates nothing when a frame repeats its version', () => {
    const queryKey = doorLogKeys.ofBuilding('building');
    applyBuilding();
    queryClient.setQueryData(queryKey, [log]);

    applyBuilding();

    expect(isInvalidated(queryKey)).toBe(false);
  });
});
