import uuid from 'react-native-uuid';
import { registerPushToken } from '../api/notifications';
import type { Account } from '../runtime/Account';
import { getAccountKey } from '../runtime/storageKeys';

/** With no push vendor, the token is a random id. Each account has its own, so none are linked. */
export async function registerInstallation({ runtime, userId, http }: Account): Promise<void> {
  const { storage } = runtime.device;
  const storageKey = getAccountKey(userId, 'installationId');
  const installationId = (await storage.getItem(storageKey)) ?? uuid.v4();
  await storage.setItem(storageKey, installationId);
  await registerPushToken(http, installationId);
}
