export type PlanningParams = {};

export const planningRoutes = null;
