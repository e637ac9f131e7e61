import { fetchPage, type HttpClient } from './client';
import type { Page, Schemas } from './types';

export type Petition = Schemas['PetitionRead'];

export function listPetitions(http: HttpClient, cursor: string | null): Promise<Page<Petition>> {
  return fetchPage(http, '/petitions', { cursor });
}

export async function getPetition(http: HttpClient, petitionId: string): Promise<Petition> {
  return (await http.get(`/petitions/${petitionId}`)).data;
}

export async function signPetition(http: HttpClient, petitionId: string): Promise<Petition> {
  return (await http.put(`/petitions/${petitionId}/signature`)).data;
}
