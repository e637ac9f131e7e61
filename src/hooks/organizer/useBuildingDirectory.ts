import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../contexts/AccountContext';
import { type Building, listCampaignBuildings } from '../../services/api/buildings';
import type { HttpClient } from '../../services/api/client';
import { listStreets } from '../../services/api/streets';
import { organizerKeys } from '../../services/query/organizerKeys';
import { sortByAddress } from '../../utils/addressOrder';
import { useTeams } from '../teams/useTeams';
import { type LocalSearch, useLocalSearch } from './useLocalSearch';

interface BuildingDirectory {
  source: LocalSearch<Building>;
  allBuildings: Building[];
  describeBuilding: (building: Building) => string;
}

async function listInAddressOrder(http: HttpClient, campaignId: string): Promise<Building[]> {
  const [buildings, streets] = await Promise.all([
    listCampaignBuildings(http, campaignId),
    listStreets(http, campaignId),
  ]);
  return sortByAddress(buildings, streets);
}

/** A campaign's buildings in address order. Live frames skip it, so it is sorted once per fetch. */
export function useBuildingDirectory(campaignId: string): BuildingDirectory {
  const { t } = useTranslation();
  const { http } = useAccount();
  const teams = useTeams(campaignId).data;
  const query = useQuery({
    queryKey: organizerKeys.buildings(campaignId),
    queryFn: () => listInAddressOrder(http, campaignId),
    meta: { persist: 'never' },
  });

  function describeBuilding({ teamId, doorsKnocked, doorCount }: Building): string {
    const doors = t('buildings.doors', { knocked: doorsKnocked, count: doorCount });
    const teamName = teamId
      ? teams?.find(team => team.id === teamId)?.name
      : t('records.building.noTeam');
    return teamName ? `${doors} · ${teamName}` : doors;
  }

  return {
    source: useLocalSearch(query, 'address'),
    allBuildings: query.data ?? [],
    describeBuilding,
  };
}
