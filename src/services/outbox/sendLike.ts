import { setLike } from '../api/posts';
import { postKeys } from '../query/feedKeys';
import { storeChangedRecord } from '../query/recordCache';
import type { Account } from '../runtime/Account';
import type { LikeEntry } from './entries';

export async function sendLike(account: Account, { postId, isLiked }: LikeEntry): Promise<void> {
  storeChangedRecord(account.queryClient, postKeys, await setLike(account.http, postId, isLiked));
  // Stored before the entry leaves the outbox, so an offline restart still shows the like.
  await account.persister.flushChanges();
}
