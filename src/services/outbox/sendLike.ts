import type { Account } from '../runtime/Account';
import type { LikeEntry } from './entries';

export async function sendLike({ http }: Account, { postId, isLiked }: LikeEntry): Promise<void> {
  await http.request({ method: isLiked ? 'PUT' : 'DELETE', url: `/posts/${postId}/like` });
}
