import { fetchAllPages, type HttpClient } from './client';
import type { Schemas } from './types';

export type StreetAction = Schemas['StreetActionRead'];

/** Lists all of them, soonest first, because only the phone can sort them by distance. */
export function listUpcomingStreetActions(http: HttpClient): Promise<StreetAction[]> {
  return fetchAllPages(http, '/street-actions');
}
