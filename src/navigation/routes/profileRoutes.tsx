export type ProfileParams = {};

export const profileRoutes = null;
