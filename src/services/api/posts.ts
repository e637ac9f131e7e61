import { fetchPage, type HttpClient } from './client';
import type { Page, Schemas } from './types';

export type Post = Schemas['PostRead'];

const PAGE_SIZE = 20;

export function listPosts(http: HttpClient, cursor: string | null): Promise<Page<Post>> {
  return fetchPage(http, '/posts', { cursor, limit: PAGE_SIZE });
}

export async function getPost(http: HttpClient, postId: string): Promise<Post> {
  return (await http.get(`/posts/${postId}`)).data;
}

export async function setLike(http: HttpClient, postId: string, isLiked: boolean): Promise<Post> {
  const method = isLiked ? 'PUT' : 'DELETE';
  return (await http.request({ method, url: `/posts/${postId}/like` })).data;
}
