import type { HttpClient } from './client';
import { ApiError } from './errors';
import type { Schemas } from './types';
import { postFile, type Upload } from './upload';

export type ImportResult = Schemas['ImportResult'];
export type ColumnMapping = Schemas['ColumnMapping'];
export type ColumnChoice = Pick<ImportResult, 'columns' | 'columnMapping'>;
export type SplitRequest = Schemas['SplitRequest'];
export type SplitResult = Schemas['SplitResult'];
export type SplitTeam = Schemas['SplitTeam'];
export type Results = Schemas['Results'];

export interface ImportRequest extends Omit<Upload, 'fields'> {
  jobId: string;
  dryRun: boolean;
  /** Without it, the server recognizes the columns. */
  columnMapping?: ColumnMapping;
}

const SPLIT_TIMEOUT_MS = 2 * 60_000;

export function importBuildings(
  http: HttpClient,
  campaignId: string,
  { jobId, dryRun, columnMapping, ...upload }: ImportRequest,
): Promise<ImportResult> {
  const fields = { dryRun: String(dryRun), columnMapping: JSON.stringify(columnMapping ?? {}) };
  const path = `/campaigns/${campaignId}/building-imports?jobId=${jobId}`;
  return postFile(http, path, { ...upload, fields });
}

function isColumnsErrorBody(body: Schemas['ErrorBody']): body is Schemas['ColumnsErrorBody'] {
  return body.code === 'unusable_columns';
}

/** Returns the file's columns if `error` is a refusal that other columns may resolve. */
export function getRefusedColumns(error: unknown): ColumnChoice | undefined {
  return error instanceof ApiError && isColumnsErrorBody(error.body) ? error.body : undefined;
}

export async function splitCampaign(
  http: HttpClient,
  campaignId: string,
  body: SplitRequest,
  jobId: string,
  signal?: AbortSignal,
): Promise<SplitResult> {
  const path = `/campaigns/${campaignId}/team-splits?jobId=${jobId}`;
  return (await http.post(path, body, { signal, timeout: SPLIT_TIMEOUT_MS })).data;
}

export async function openCampaign(http: HttpClient, campaignId: string): Promise<void> {
  await http.patch(`/campaigns/${campaignId}`, { status: 'open' });
}

export async function getResults(
  http: HttpClient,
  campaignId: string,
  teamId?: string,
): Promise<Results> {
  return (await http.get(`/campaigns/${campaignId}/results`, { params: { teamId } })).data;
}
