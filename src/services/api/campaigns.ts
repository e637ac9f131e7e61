import { fetchAllPages, type HttpClient } from './client';
import type { Schemas } from './types';

export type Campaign = Schemas['CampaignRead'];

export function listCampaigns(http: HttpClient, status?: Campaign['status']): Promise<Campaign[]> {
  return fetchAllPages(http, '/campaigns', { status });
}

export async function getCampaign(http: HttpClient, campaignId: string): Promise<Campaign> {
  return (await http.get(`/campaigns/${campaignId}`)).data;
}

export async function createSignup(http: HttpClient, campaignId: string): Promise<void> {
  await http.put(`/campaigns/${campaignId}/signup`);
}

export async function deleteSignup(http: HttpClient, campaignId: string): Promise<void> {
  await http.delete(`/campaigns/${campaignId}/signup`);
}
