export const petitionKeys = {
  lists: ['petitions', 'list'],
  list: () => ['petitions', 'list', 'all'],
  detail: (petitionId: string) => ['petitions', 'detail', petitionId],
};

export const streetActionKeys = {
  upcoming: ['streetActions', 'upcoming'],
};
