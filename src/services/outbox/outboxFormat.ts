import type { OutboxState } from './entries';

/** A new version needs a migration in parseOutbox and a fixture of the previous version. */
const FORMAT_VERSION = 1;

export function serializeOutbox(state: OutboxState): string {
  return JSON.stringify({ version: FORMAT_VERSION, ...state });
}

/** Throws on text that it cannot read, so that unsent logs are never overwritten. */
export function parseOutbox(text: string): OutboxState {
  const { version, entries, rejections } = JSON.parse(text);
  if (version !== FORMAT_VERSION) {
    throw new Error(`outbox has version=${version}, expected ${FORMAT_VERSION}`);
  }
  return { entries, rejections };
}
