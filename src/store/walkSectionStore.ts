import type { Account } from '../services/runtime/Account';
import { getAccountKey } from '../services/runtime/storageKeys';
import type { WalkSection } from '../utils/walkSections';
import { createPersistedStore, type PersistedStore } from './persistedStore';

type SectionsByTeamId = Record<string, WalkSection>;

const stores = new WeakMap<Account, PersistedStore<SectionsByTeamId>>();

/** The sections that the user chose on this phone. They load when a screen first needs them. */
export function getWalkSectionStore(account: Account): PersistedStore<SectionsByTeamId> {
  let store = stores.get(account);
  if (!store) {
    const storageKey = getAccountKey(account.userId, 'walkSections');
    store = createPersistedStore<SectionsByTeamId>(account.runtime.device.storage, storageKey, {});
    store.persist.rehydrate();
    stores.set(account, store);
  }
  return store;
}
