import { campaignKeys } from './campaignKeys';

export const planningKeys = {
  results: (campaignId: string, teamId?: string) =>
    [...campaignKeys.detail(campaignId), 'results', teamId ?? 'all'] as const,
  /** Outside the campaign's prefix, so that storing a split does not compute it once more. */
  splitPreview: (campaignId: string, teamCount: number) =>
    ['splitPreview', campaignId, teamCount] as const,
};
