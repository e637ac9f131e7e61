import { createStore } from 'zustand';
import type { Unsubscribe } from '../../device/DeviceServices';
import { BackoffTimer } from '../../utils/backoff';
import type { Schemas } from '../api/types';

export type ServerFrame = Schemas['ServerFrame'];

export const POLL_INTERVAL_MS = 30_000;
export const HEARTBEAT_INTERVAL_MS = 15_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface LiveClientOptions {
  token: string;
  openSocket: () => WebSocket;
  /** Called after each connection, and periodically while there is none. */
  onRefetch: () => void;
  onDisconnect: () => void;
  onUnauthenticated: () => void;
}

/** Keeps one socket to /live open and subscribed. */
export class LiveClient {
  readonly store = createStore(() => ({ isConnected: false }));
  private readonly frameListeners = new Set<(frame: ServerFrame) => void>();
  private readonly subscriberCounts = new Map<string, number>();
  private readonly reconnectTimer = new BackoffTimer();
  private socket: WebSocket | null = null;
  private heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  private pollTimer: ReturnType<typeof setInterval> | undefined;

  constructor(private readonly options: LiveClientOptions) {}

  /** Replaces the current socket, if any, without waiting for the backoff. */
  connect(): void {
    this.reconnectTimer.reset();
    this.openSocket();
  }

  disconnect(): void {
    this.reconnectTimer.reset();
    this.closeSocket();
    this.stopPolling();
  }

  addFrameListener(listener: (frame: ServerFrame) => void): Unsubscribe {
    this.frameListeners.add(listener);
    return () => this.frameListeners.delete(listener);
  }

  /** Several screens can subscribe to one campaign; the server sees one subscription. */
  subscribeToCampaign(campaignId: string): Unsubscribe {
    const subscriberCount = this.subscriberCounts.get(campaignId) ?? 0;
    this.subscriberCounts.set(campaignId, subscriberCount + 1);
    if (subscriberCount === 0) {
      this.sendFrame({ type: 'subscribe', campaignId });
    }
    return () => {
      const remainingCount = (this.subscriberCounts.get(campaignId) ?? 1) - 1;
      if (remainingCount > 0) {
        this.subscriberCounts.set(campaignId, remainingCount);
      } else {
        this.subscriberCounts.delete(campaignId);
        this.sendFrame({ type: 'unsubscribe', campaignId });
      }
    };
  }

  private openSocket(): void {
    this.closeSocket();
    const socket = this.options.openSocket();
    this.socket = socket;
    socket.onopen = () => {
      this.sendFrame({ type: 'auth', token: this.options.token });
      for (const campaignId of this.subscriberCounts.keys()) {
        this.sendFrame({ type: 'subscribe', campaignId });
      }
      this.sendPing();
    };
    socket.onmessage = event => this.handleFrame(JSON.parse(event.data));
    // Every error is followed by a close event.
    socket.onerror = () => {};
    socket.onclose = event => {
      this.scheduleReconnect();
      if (event.code === UNAUTHENTICATED_CLOSE_CODE) {
        this.options.onUnauthenticated();
      }
    };
    this.setHeartbeatTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  private closeSocket(): void {
    clearTimeout(this.heartbeatTimer);
    this.pollTimer ??= setInterval(this.options.onRefetch, POLL_INTERVAL_MS);
    if (!this.socket) {
      return;
    }
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
    this.store.setState({ isConnected: false });
    this.options.onDisconnect();
  }

  private scheduleReconnect(): void {
    this.closeSocket();
    this.reconnectTimer.scheduleRetry(() => this.openSocket());
  }

  private handleFrame(frame: ServerFrame): void {
    this.setHeartbeatTimer(() => this.sendPing(), HEARTBEAT_INTERVAL_MS);
    // The first frame proves that the server accepted the token.
    if (!this.store.getState().isConnected) {
      this.reconnectTimer.reset();
      this.stopPolling();
      this.store.setState({ isConnected: true });
      this.options.onRefetch();
    }
    this.frameListeners.forEach(listener => listener(frame));
  }

  /** A half-open socket fires no close event, so an unanswered ping closes it. */
  private sendPing(): void {
    this.sendFrame({ type: 'ping' });
    this.setHeartbeatTimer(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  private sendFrame(frame: Schemas['ClientFrame']): void {
    if (this.socket?.readyState === WebSocket.OPEN) {
      this.socket.send(JSON.stringify(frame));
    }
  }

  private setHeartbeatTimer(callback: () => void, delay: number): void {
    clearTimeout(this.heartbeatTimer);
    this.heartbeatTimer = setTimeout(callback, delay);
  }

  private stopPolling(): void {
    clearInterval(this.pollTimer);
    this.pollTimer = undefined;
  }
}
