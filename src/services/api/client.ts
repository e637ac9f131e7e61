import axios, { type AxiosAdapter, type AxiosInstance, type AxiosResponse } from 'axios';
import { ApiError, OfflineError } from './errors';
import type { Page } from './types';

export type HttpClient = AxiosInstance;

const REQUEST_TIMEOUT_MS = 15_000;
/** Holds a usual campaign's buildings, and arrives as quickly for a larger campaign. */
const FIRST_PAGE_SIZE = 2000;
const MAX_PAGE_SIZE = 5000;

export interface ListOptions<Item> {
  signal?: AbortSignal;
  /** Called when further pages follow. */
  onFirstPage?: (items: Item[]) => void;
}

interface HttpClientOptions {
  apiUrl: string;
  adapter: AxiosAdapter;
  headers?: Record<string, string>;
  onReachabilityChange: (isReachable: boolean) => void;
  onUnauthenticated?: () => void;
}

/** A captive portal or a proxy answers with HTML, whatever the status. */
function isServerAnswer({ status, headers }: AxiosResponse): boolean {
  const isJson = String(headers['content-type']).includes('application/json');
  return status < 500 && (status === 204 || isJson);
}

/** Creates a client whose requests reject with ApiError or OfflineError. */
export function createHttpClient(options: HttpClientOptions): HttpClient {
  const http = axios.create({
    baseURL: options.apiUrl,
    adapter: options.adapter,
    headers: options.headers,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });

  function throwOfflineError(cause: string): never {
    options.onReachabilityChange(false);
    throw new OfflineError(cause);
  }

  function checkResponse(response: AxiosResponse): AxiosResponse {
    // A proxy's own size limit also answers 413, without a JSON body.
    if (response.status === 413 && !isServerAnswer(response)) {
      throw new ApiError(413, { code: 'content_too_large', detail: 'request body is too large' });
    }
    if (!isServerAnswer(response)) {
      throwOfflineError(`unusable response: status=${response.status}`);
    }
    options.onReachabilityChange(true);
    if (response.status === 401) {
      options.onUnauthenticated?.();
    }
    if (response.status >= 400) {
      throw new ApiError(response.status, response.data);
    }
    return response;
  }

  http.interceptors.response.use(checkResponse, error =>
    axios.isCancel(error) ? Promise.reject(error) : throwOfflineError(String(error)),
  );
  return http;
}

export async function fetchPage<Item>(
  http: HttpClient,
  path: string,
  params: Record<string, unknown> = {},
  signal?: AbortSignal,
): Promise<Page<Item>> {
  return (await http.get(path, { params, signal })).data;
}

export async function fetchAllPages<Item>(
  http: HttpClient,
  path: string,
  params: Record<string, unknown> = {},
  { signal, onFirstPage }: ListOptions<Item> = {},
): Promise<Item[]> {
  let page = await fetchPage<Item>(http, path, { ...params, limit: FIRST_PAGE_SIZE }, signal);
  let { items } = page;
  if (page.nextCursor) {
    onFirstPage?.(items);
  }
  while (page.nextCursor) {
    const pageParams = { ...params, cursor: page.nextCursor, limit: MAX_PAGE_SIZE };
    page = await fetchPage<Item>(http, path, pageParams, signal);
    items = items.concat(page.items);
  }
  return items;
}
