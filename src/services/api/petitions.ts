import type { HttpClient } from './client';
import type { Page, Schemas } from './types';

export type Petition = Schemas['PetitionRead'];

export async function listPetitions(
  http: HttpClient,
  cursor: string | null,
): Promise<Page<Petition>> {
  return (await http.get('/petitions', { params: { cursor } })).data;
}

export async function getPetition(http: HttpClient, petitionId: string): Promise<Petition> {
  return (await http.get(`/petitions/${petitionId}`)).data;
}

export async function signPetition(http: HttpClient, petitionId: string): Promise<Petition> {
  return (await http.put(`/petitions/${petitionId}/signature`)).data;
}
