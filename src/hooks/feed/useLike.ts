import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../contexts/AccountContext';
import type { Post } from '../../services/api/posts';
import { getPendingLike, type LikeEntry } from '../../services/outbox/entries';

interface Like {
  isLiked: boolean;
  likeCount: number;
  toggleLike: () => Promise<void>;
}

/** The server's like state of `post`, with the user's unsent taps applied. */
export function useLike(post: Post): Like {
  const { outbox, runtime } = useAccount();
  const queuedChoice = useStore(outbox.store, state => getPendingLike(state.entries, post.id));
  // The next tap can come before the outbox has written the previous one.
  const [unwrittenEntries, setUnwrittenEntries] = useState<LikeEntry[]>([]);
  const isLiked = getPendingLike(unwrittenEntries, post.id) ?? queuedChoice ?? post.isLiked;

  async function toggleLike(): Promise<void> {
    const entry: LikeEntry = { kind: 'like', postId: post.id, isLiked: !isLiked };
    setUnwrittenEntries(entries => [...entries, entry]);
    await outbox.addEntry(entry).catch(error => runtime.overlays.showError(error));
    setUnwrittenEntries(entries => entries.filter(other => other !== entry));
  }

  return {
    isLiked,
    likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    toggleLike,
  };
}
