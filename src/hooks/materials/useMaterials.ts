import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../contexts/AccountContext';
import { listMaterials, type Material } from '../../services/api/materials';
import { campaignKeys } from '../../services/query/campaignKeys';
import { buildCachedFileQuery } from '../useCachedFile';

export function useMaterials(campaignId: string): UseQueryResult<Material[]> {
  const { http } = useAccount();
  return useQuery({
    queryKey: campaignKeys.materials(campaignId),
    queryFn: () => listMaterials(http, campaignId),
  });
}

/** Downloads the campaign's materials, so that they open offline. */
export function useMaterialDownloads(campaignId: string): void {
  const account = useAccount();
  const materials = useMaterials(campaignId).data ?? [];
  useQueries({
    queries: materials.map(({ fileUrl, kind }) => buildCachedFileQuery(account, fileUrl, kind)),
  });
}
