import { fetchAllPages, type HttpClient } from './client';
import type { Schemas } from './types';

export type Street = Schemas['StreetRead'];

export function listStreets(http: HttpClient, campaignId: string): Promise<Street[]> {
  return fetchAllPages(http, `/campaigns/${campaignId}/streets`);
}

export async function renameStreet(
  http: HttpClient,
  streetId: string,
  name: string,
): Promise<void> {
  await http.patch(`/streets/${streetId}`, { name });
}
