import type { Schemas } from './types';

/** The server understood the request and refused it. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: Schemas['ErrorBody'],
  ) {
    super(`status=${status}, code=${body.code}: ${body.detail}`);
  }
}

/** The server gave no usable answer: no network, a timeout, a 5xx or a captive portal's page. */
export class OfflineError extends Error {}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof ApiError && codes.includes(error.body.code);
}
