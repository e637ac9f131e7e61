import type { HttpClient } from './client';
import type { Schemas } from './types';

export type Overview = Schemas['Overview'];

export async function getOverview(http: HttpClient): Promise<Overview> {
  return (await http.get('/overview')).data;
}
