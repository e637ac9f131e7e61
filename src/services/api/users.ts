import type { HttpClient } from './client';
import type { Schemas } from './types';

export type User = Schemas['UserRead'];
export type ProfileUpdate = Schemas['ProfileUpdate'];
export type AccountStats = Schemas['AccountStats'];

export async function getProfile(http: HttpClient): Promise<User> {
  return (await http.get('/me')).data;
}

export async function updateProfile(http: HttpClient, body: ProfileUpdate): Promise<User> {
  return (await http.patch('/me', body)).data;
}

export async function getAccountStats(http: HttpClient): Promise<AccountStats> {
  return (await http.get('/me/stats')).data;
}

export async function deleteAccount(http: HttpClient): Promise<void> {
  await http.delete('/me');
}
