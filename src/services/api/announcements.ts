import type { HttpClient } from './client';
import type { Schemas } from './types';

/** One team, or the whole campaign when `teamId` is undefined. */
export interface Audience {
  campaignId: string;
  teamId?: string;
}

export async function sendAnnouncement(
  http: HttpClient,
  { campaignId, teamId }: Audience,
  body: Schemas['Announcement'],
): Promise<void> {
  await http.post(
    `${teamId ? `/teams/${teamId}` : `/campaigns/${campaignId}`}/announcements`,
    body,
  );
}
