import { fetchAllPages, type HttpClient } from './client';
import type { Schemas } from './types';

export type Street = Schemas['StreetRead'];

export function listStreets(http: HttpClient, campaignId: string): Promise<Street[]> {
  return fetchAllPages(http, `/campaigns/${campaignId}/streets`);
}
