export type ActionParams = {};

export const actionRoutes = null;
