import { fetchAllPages, fetchPage, type HttpClient } from './client';
import type { operations } from './schema';
import type { Page, Schemas } from './types';

export type MovementEvent = Schemas['EventRead'];
type EventListParams = operations['list_events']['parameters']['query'];

export function listEvents(
  http: HttpClient,
  params: EventListParams,
): Promise<Page<MovementEvent>> {
  return fetchPage(http, '/events', params);
}

export function listAllEvents(http: HttpClient, params: EventListParams): Promise<MovementEvent[]> {
  return fetchAllPages(http, '/events', params);
}

export async function getEvent(http: HttpClient, eventId: string): Promise<MovementEvent> {
  return (await http.get(`/events/${eventId}`)).data;
}

export async function setRsvp(
  http: HttpClient,
  eventId: string,
  status: Schemas['RsvpStatus'],
): Promise<MovementEvent> {
  return (await http.put(`/events/${eventId}/rsvp`, { status })).data;
}
