import { useMemo } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import type { Account } from '../../services/runtime/Account';
import { ClusterIndex } from '../../utils/clustering';
import type { Point } from '../../utils/geo';

/** More than the maps that can be mounted at once, which would otherwise evict each other's. */
const MAX_CACHED_INDEX_COUNT = 6;

/** Most recently used first. */
const cachedIndexes = new WeakMap<Account, ClusterIndex[]>();

function getClusterIndex(account: Account, points: Point[]): ClusterIndex {
  const indexes = cachedIndexes.get(account) ?? [];
  const index = indexes.find(cached => cached.hasPositions(points)) ?? new ClusterIndex(points);
  const otherIndexes = indexes.filter(cached => cached !== index);
  cachedIndexes.set(account, [index, ...otherIndexes].slice(0, MAX_CACHED_INDEX_COUNT));
  return index;
}

/** Builds an index once for a list of positions: not per live frame, and not per opened map. */
export function useClusterIndex(points: Point[]): ClusterIndex {
  const account = useAccount();
  return useMemo(() => getClusterIndex(account, points), [account, points]);
}
