import { fetchPage, type HttpClient } from './client';
import type { Page, Schemas } from './types';

export type NotificationMessage = Schemas['NotificationMessage'];
export type InboxNotification = Schemas['NotificationRead'];
export type SubjectKind = Schemas['SubjectKind'];

export function listNotifications(
  http: HttpClient,
  cursor: string | null,
): Promise<Page<InboxNotification>> {
  return fetchPage(http, '/notifications', { cursor });
}

export async function getInboxSummary(http: HttpClient): Promise<Schemas['InboxSummary']> {
  return (await http.get('/notifications/summary')).data;
}

export async function markNotificationRead(
  http: HttpClient,
  notificationId: string,
): Promise<void> {
  await http.put(`/notifications/${notificationId}/read`);
}

export async function markAllNotificationsRead(http: HttpClient): Promise<void> {
  await http.put('/notifications/read');
}

export async function registerPushToken(http: HttpClient, token: string): Promise<void> {
  await http.put('/me/push-token', { token });
}
