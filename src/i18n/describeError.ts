import { ApiError, OfflineError } from '../services/api/errors';
import { t } from '.';
import { en } from './en';

function isKnownCode(code: string): code is keyof typeof en.errors {
  return code in en.errors;
}

function describeDuration(seconds: number): string {
  if (seconds < 60) {
    return t('time.seconds', { count: seconds });
  }
  return seconds <= 3600
    ? t('time.minutes', { count: Math.ceil(seconds / 60) })
    : t('time.hours', { count: Math.ceil(seconds / 3600) });
}

/** Turns any failure into a sentence for the user. */
export function describeError(error: unknown): string {
  if (error instanceof OfflineError) {
    return t('failure.offline');
  }
  if (!(error instanceof ApiError)) {
    return t('failure.unexpected');
  }
  const { code, fieldErrors, remainingAttempts, retryAfterSeconds } = error.body;
  if (fieldErrors) {
    return Object.values(fieldErrors).join(' ');
  }
  if (typeof remainingAttempts === 'number') {
    return t('auth.wrongCode', { count: remainingAttempts });
  }
  return isKnownCode(code)
    ? t(`errors.${code}`, { duration: describeDuration(retryAfterSeconds ?? 0) })
    : t('failure.unexpected');
}
