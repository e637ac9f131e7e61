import { fetchPage, type HttpClient } from './client';
import type { Page, Schemas } from './types';

export type PostComment = Schemas['CommentRead'];

export function listComments(
  http: HttpClient,
  postId: string,
  cursor: string | null,
): Promise<Page<PostComment>> {
  return fetchPage(http, `/posts/${postId}/comments`, { cursor });
}

export async function createComment(
  http: HttpClient,
  postId: string,
  body: Schemas['CommentCreate'],
): Promise<PostComment> {
  return (await http.post(`/posts/${postId}/comments`, body)).data;
}

export async function deleteComment(http: HttpClient, commentId: string): Promise<void> {
  await http.delete(`/comments/${commentId}`);
}

export async function reportComment(http: HttpClient, commentId: string): Promise<void> {
  await http.put(`/comments/${commentId}/report`);
}
