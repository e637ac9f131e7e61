export type FeedParams = {};

export const feedRoutes = null;
