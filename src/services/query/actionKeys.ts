export const petitionKeys = {
  list: ['petitions', 'list'] as const,
  detail: (petitionId: string) => ['petitions', petitionId] as const,
};

export const streetActionKeys = {
  upcoming: ['streetActions', 'upcoming'] as const,
};
