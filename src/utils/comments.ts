import type { PostComment } from '../services/api/comments';

/**
 * Sorts oldest first and drops repeats. A comment that was just sent is appended to the loaded
 * pages, so a later page can bring older comments, and that comment again.
 */
export function orderComments(comments: PostComment[]): PostComment[] {
  const uniqueComments = new Map(comments.map(comment => [comment.id, comment])).values();
  return [...uniqueComments].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
}
