export const organizerKeys = {
  overview: ['organizer', 'overview'] as const,
  reports: ['organizer', 'reports'] as const,
  upcomingEvents: ['organizer', 'upcomingEvents'] as const,
  search: (path: string, params: object) => ['organizer', 'search', path, params] as const,
  record: (path: string, id: string | undefined) => ['organizer', 'record', path, id] as const,
  buildings: (campaignId: string) => ['organizer', 'buildings', campaignId] as const,
};
