export type OrganizerParams = {};

export const organizerRoutes = null;
