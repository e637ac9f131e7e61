import { fetchPage, type HttpClient } from './client';
import type { Page, Schemas } from './types';

export type ReportedComment = Schemas['ReportedComment'];

export function listReportedComments(
  http: HttpClient,
  cursor: string | null,
): Promise<Page<ReportedComment>> {
  return fetchPage(http, '/reported-comments', { cursor });
}

export async function dismissReports(http: HttpClient, commentId: string): Promise<void> {
  await http.delete(`/comments/${commentId}/reports`);
}
