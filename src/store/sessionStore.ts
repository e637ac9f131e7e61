import { createStore, type StoreApi } from 'zustand';
import type { Account } from '../services/runtime/Account';

export interface SessionState {
  /** `failed` means that the keychain or storage could not be read. */
  status: 'restoring' | 'ready' | 'failed';
  account: Account | null;
}

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({ status: 'restoring', account: null }));
}
