import type { HttpClient } from './client';
import type { Schemas } from './types';

export async function updateMember(
  http: HttpClient,
  userId: string,
  body: Schemas['MemberUpdate'],
): Promise<void> {
  await http.patch(`/users/${userId}`, body);
}

export async function deleteMember(http: HttpClient, userId: string): Promise<void> {
  await http.delete(`/users/${userId}`);
}
