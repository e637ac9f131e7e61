import { fetchAllPages, type HttpClient } from './client';
import type { Schemas } from './types';

export type Material = Schemas['MaterialRead'];

export function listMaterials(http: HttpClient, campaignId: string): Promise<Material[]> {
  return fetchAllPages(http, `/campaigns/${campaignId}/materials`);
}
