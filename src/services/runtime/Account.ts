import type { QueryClient } from '@tanstack/react-query';
import type { Download, Unsubscribe } from '../../device/DeviceServices';
import { BackoffTimer } from '../../utils/backoff';
import type { HttpClient } from '../api/client';
import { OfflineError } from '../api/errors';
import { getProfile, type User } from '../api/users';
import { LiveClient, type ServerFrame } from '../live/LiveClient';
import { LiveProgress } from '../live/LiveProgress';
import { LocalNotifier } from '../notifications/LocalNotifier';
import { registerInstallation } from '../notifications/registerInstallation';
import { Outbox } from '../outbox/Outbox';
import { sendEntries } from '../outbox/sendEntries';
import { invalidateCampaign } from '../query/campaignKeys';
import { invalidateSubject } from '../query/notificationKeys';
import { createQueryClient } from '../query/queryClient';
import { QueryPersister } from '../query/QueryPersister';
import type { AppRuntime } from './AppRuntime';
import { getAccountKey, getOutboxKey } from './storageKeys';

/** The clients, cache and outbox of one signed-in user. Nothing in it outlives the session. */
export class Account {
  readonly userId: string;
  readonly http: HttpClient;
  readonly queryClient: QueryClient;
  readonly persister: QueryPersister;
  readonly progress: LiveProgress;
  readonly live: LiveClient;
  readonly outbox: Outbox;
  readonly notifier: LocalNotifier;
  private readonly headers: Record<string, string>;
  private readonly probeTimer = new BackoffTimer();
  private subscriptions: Unsubscribe[] = [];

  constructor(
    readonly runtime: AppRuntime,
    readonly initialProfile: User,
    token: string,
  ) {
    const { storage, network, notifications } = runtime.device;
    const onUnauthenticated = (): void => runtime.expireSession(this);
    this.userId = initialProfile.id;
    this.headers = { Authorization: `Bearer ${token}` };
    this.http = runtime.createClient({ headers: this.headers, onUnauthenticated });
    this.queryClient = createQueryClient(error => runtime.overlays.showError(error));
    this.persister = new QueryPersister(
      this.queryClient,
      storage,
      getAccountKey(this.userId, 'query/'),
    );
    this.progress = new LiveProgress(this.queryClient);
    this.outbox = new Outbox(storage, getOutboxKey(this.userId), entries =>
      sendEntries(this, entries),
    );
    this.notifier = new LocalNotifier(notifications);
    this.live = new LiveClient({
      token,
      openSocket: () => network.openSocket(`${runtime.apiUrl.replace(/^http/, 'ws')}/live`),
      onRefetch: () => this.synchronizeData(),
      onDisconnect: () => this.progress.clearLatest(),
      onUnauthenticated,
    });
  }

  async restoreData(): Promise<void> {
    await Promise.all([this.outbox.restoreEntries(), this.persister.restoreQueries()]);
  }

  start(): void {
    const { device, connectivityStore } = this.runtime;
    this.subscriptions = [
      this.persister.start(),
      this.outbox.start(),
      this.live.addFrameListener(frame => this.handleFrame(frame)),
      device.appFocus.subscribe(isForeground =>
        isForeground ? this.resumeConnection() : this.persister.flushChanges(),
      ),
      connectivityStore.subscribe((state, previousState) => {
        if (state.hasNetwork && !previousState.hasNetwork) {
          this.resumeConnection();
        }
        if (!state.isServerReachable && previousState.isServerReachable) {
          this.scheduleProbe();
        }
      }),
    ];
    this.live.connect();
    // Delivery does not depend on the registration, and the next launch repeats it.
    registerInstallation(this).catch(() => {});
  }

  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.subscriptions = [];
    this.probeTimer.reset();
    this.live.disconnect();
    this.queryClient.cancelQueries();
  }

  isSignedIn(): boolean {
    return this.runtime.sessionStore.getState().account === this;
  }

  /** Describes an authenticated download of `path` for the device's file services. */
  buildDownload(path: string, fileName: string): Download {
    return { url: this.runtime.apiUrl + path, headers: this.headers, fileName };
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'total') {
      this.progress.applyFrame(frame);
    } else if (frame.type === 'invalidate') {
      invalidateCampaign(this.queryClient, frame.campaignId);
    } else if (frame.type === 'notification') {
      this.notifier.showMessage(frame.notification);
      invalidateSubject(this.queryClient, frame.notification.subjectKind);
    }
  }

  private synchronizeData(): void {
    this.outbox.requestFlush();
    this.queryClient.invalidateQueries();
  }

  private resumeConnection(): void {
    this.synchronizeData();
    this.live.connect();
  }

  /** After a 5xx or a timeout no system event announces the recovery, so it is polled for. */
  private scheduleProbe(): void {
    if (this.subscriptions.length > 0) {
      this.probeTimer.scheduleRetry(() => this.probeServer().catch(() => this.scheduleProbe()));
    }
  }

  private async probeServer(): Promise<void> {
    await getProfile(this.http);
    this.outbox.requestFlush();
    await this.queryClient.refetchQueries(
      { type: 'active', predicate: query => query.state.error instanceof OfflineError },
      { throwOnError: true },
    );
    this.probeTimer.reset();
  }
}
