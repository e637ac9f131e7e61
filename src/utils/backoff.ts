const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 30_000;

/** A timer whose delay doubles with each consecutive failure. */
export class BackoffTimer {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  scheduleRetry(retry: () => void): void {
    const delay = Math.min(FIRST_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    this.failureCount += 1;
    clearTimeout(this.timer);
    // Jitter spreads the retries of phones that lost the server at the same moment.
    this.timer = setTimeout(retry, delay * (0.5 + Math.random() / 2));
  }

  reset(): void {
    clearTimeout(this.timer);
    this.failureCount = 0;
  }
}
