import { type Bounds, getBounds, getPolygonCorners } from '../../utils/geo';
import { useCampaigns } from '../campaigns/useCampaigns';

const WORLD_BOUNDS: Bounds = { north: 65, south: -45, east: 50, west: -125 };

/** Where a map starts when its record has no place yet: around the movement's campaigns. */
export function useMovementBounds(): Bounds {
  const corners = useCampaigns().data?.flatMap(campaign => getPolygonCorners(campaign.areaPolygon));
  return corners?.length ? getBounds(corners) : WORLD_BOUNDS;
}
