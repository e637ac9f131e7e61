import { fetchAllPages, type HttpClient } from './client';
import type { Schemas } from './types';

export type BlockedUser = Schemas['BlockedUser'];

export function listBlockedUsers(http: HttpClient): Promise<BlockedUser[]> {
  return fetchAllPages(http, '/me/blocks');
}

export async function createBlock(http: HttpClient, userId: string): Promise<void> {
  await http.put(`/me/blocks/${userId}`);
}

export async function deleteBlock(http: HttpClient, userId: string): Promise<void> {
  await http.delete(`/me/blocks/${userId}`);
}
