import type { HttpClient } from './client';
import type { Schemas } from './types';

export type User = Schemas['UserRead'];
export type ProfileUpdate = Schemas['ProfileUpdate'];

export async function getProfile(http: HttpClient): Promise<User> {
  return (await http.get('/me')).data;
}

export async function updateProfile(http: HttpClient, body: ProfileUpdate): Promise<User> {
  return (await http.patch('/me', body)).data;
}
