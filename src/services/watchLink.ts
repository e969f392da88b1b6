import type { SyncEnvelope, WatchContext } from '../domain/watchMessages';

export type WatchStatus = 'notConnected' | 'appNotInstalled' | 'connected';

export interface WatchLink {
  /** Queues `envelope`; delivery waits until the watch is in range. */
  sendEnvelope(envelope: SyncEnvelope): Promise<void>;
  updateContext(context: WatchContext): Promise<void>;
  /** Delivers unvalidated JSON, starting with any that arrived before the subscription. */
  onMessage(listener: (json: string) => void): () => void;
  getStatus(): WatchStatus;
  onStatusChange(listener: () => void): () => void;
}
