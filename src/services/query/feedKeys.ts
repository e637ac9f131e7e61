export const postKeys = {
  all: ['posts'],
  lists: ['posts', 'list'],
  feed: () => ['posts', 'list', 'feed'],
  detail: (postId: string) => ['posts', 'detail', postId],
};

export const commentKeys = {
  all: ['posts', 'comments'],
  ofPost: (postId: string) => ['posts', 'comments', postId],
};

export const eventKeys = {
  all: ['events'],
  lists: ['events', 'list'],
  list: (name: 'all' | 'going' | 'featured') => ['events', 'list', name],
  detail: (eventId: string) => ['events', 'detail', eventId],
};
