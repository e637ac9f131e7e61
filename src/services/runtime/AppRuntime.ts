import type { DeviceServices, Unsubscribe } from '../../device/DeviceServices';
import { t } from '../../i18n';
import { createConnectivityStore } from '../../store/connectivityStore';
import { Overlays } from '../../store/Overlays';
import { createSessionStore } from '../../store/sessionStore';
import { createSettingsStore, type SettingsStore } from '../../store/settingsStore';
import { revokeSession, type SignInResult } from '../api/auth';
import { createHttpClient, type HttpClient } from '../api/client';
import { deleteAccount, type User } from '../api/users';
import { Account } from './Account';
import { getOutboxKey, isAccountKey, SESSION_USER_KEY } from './storageKeys';

/** The stores and the session of one running app. */
export class AppRuntime {
  readonly sessionStore = createSessionStore();
  readonly connectivityStore = createConnectivityStore();
  readonly overlays = new Overlays();
  readonly settingsStore: SettingsStore;
  /** For the routes that need no session. */
  readonly publicHttp: HttpClient;

  constructor(
    readonly device: DeviceServices,
    readonly apiUrl: string,
  ) {
    this.settingsStore = createSettingsStore(device.storage);
    this.publicHttp = this.createClient({});
  }

  start(): Unsubscribe {
    const unsubscribe = this.device.network.subscribe(hasNetwork =>
      // A new network gets a new chance to reach the server.
      this.connectivityStore.setState({ hasNetwork, isServerReachable: true }),
    );
    const restoration = this.restoreSession();
    return () => {
      unsubscribe();
      restoration.then(() => this.sessionStore.getState().account?.stop());
    };
  }

  createClient(options: {
    headers?: Record<string, string>;
    onUnauthenticated?: () => void;
  }): HttpClient {
    return createHttpClient({
      ...options,
      apiUrl: this.apiUrl,
      adapter: this.device.network.sendRequest,
      onReachabilityChange: isServerReachable =>
        this.connectivityStore.setState({ isServerReachable }),
    });
  }

  /** Needs no network, so a signed-in app opens offline. */
  async restoreSession(): Promise<void> {
    const { keychain, storage } = this.device;
    try {
      const [token, userText] = await Promise.all([
        keychain.readToken(),
        storage.getItem(SESSION_USER_KEY),
        this.settingsStore.persist.rehydrate(),
      ]);
      if (token && userText) {
        await this.openAccount(JSON.parse(userText), token);
      } else {
        await this.deleteSessionData();
        this.sessionStore.setState({ status: 'ready' });
      }
    } catch (error) {
      console.warn('restoring the session failed', error);
      this.sessionStore.setState({ status: 'failed' });
    }
  }

  async signIn({ token, user }: SignInResult): Promise<void> {
    await this.device.keychain.writeToken(token);
    await this.storeProfile(user);
    await this.openAccount(user, token);
  }

  /** Kept outside the query cache, so that losing the cache does not reopen Profile setup. */
  storeProfile(user: User): Promise<void> {
    return this.device.storage.setItem(SESSION_USER_KEY, JSON.stringify(user));
  }

  /** Works offline too; the server's session then ends by its idle timeout. */
  async signOut(account: Account): Promise<void> {
    account.stop();
    revokeSession(account.http).catch(() => {});
    await this.closeAccount();
  }

  /** Sends the outbox first, so that the doors of unsent logs stay in the totals. */
  async deleteAccount(account: Account): Promise<void> {
    await account.outbox.flushEntries();
    await deleteAccount(account.http);
    await this.closeAccount();
    await this.device.storage.removeMany([getOutboxKey(account.userId)]);
    this.overlays.showToast(t('profile.deleted'));
  }

  expireSession(account: Account): void {
    if (account.isSignedIn()) {
      this.overlays.showToast(t('errors.unauthenticated'), 'warning');
      this.closeAccount();
    }
  }

  /** Forgets the user on this phone. Only the outbox stays, for their next sign-in. */
  async closeAccount(): Promise<void> {
    const { account } = this.sessionStore.getState();
    account?.stop();
    account?.notifier.close();
    this.overlays.cancelConfirmation();
    this.sessionStore.setState({ status: 'ready', account: null });
    await Promise.allSettled([this.deleteSessionData(), account?.persister.deleteStoredQueries()]);
  }

  /** Cached data is the likeliest cause of a render error that repeats. */
  async recoverFromRenderError(): Promise<void> {
    const { account } = this.sessionStore.getState();
    account?.queryClient.clear();
    await account?.persister.deleteStoredQueries();
  }

  private async openAccount(user: User, token: string): Promise<void> {
    const account = new Account(this, user, token);
    await account.restoreData();
    // A second tap on Retry restores twice, and two outboxes would overwrite each other's entries.
    this.sessionStore.getState().account?.stop();
    account.start();
    this.sessionStore.setState({ status: 'ready', account });
  }

  private async deleteSessionData(): Promise<void> {
    const { keychain, storage, files, notifications } = this.device;
    // One failure must not keep the others from running. The next signed-out launch repeats them.
    await Promise.allSettled([
      keychain.deleteToken(),
      storage.removeMany([SESSION_USER_KEY]),
      storage.getAllKeys().then(keys => storage.removeMany(keys.filter(isAccountKey))),
      files.clearCache(),
      notifications.cancelAllNotifications(),
    ]);
  }
}
