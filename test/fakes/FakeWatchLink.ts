import { FakeEventSource } from './FakeEventSource';
import type { TestResult } from '../../src/domain/result';
import type { SyncEnvelope, WatchContext } from '../../src/domain/watchMessages';
import type { WatchLink, WatchStatus } from '../../src/services/watchLink';

/** The phone's link, the channel, and a watch that resends each result until it is acknowledged. */
export class FakeWatchLink implements WatchLink {
  /** The watch's sync queue. */
  readonly pendingResults = new Map<string, TestResult>();
  /** In transit: `result` towards the phone, `ack` and `delete` towards the watch. */
  readonly transfers: SyncEnvelope[] = [];
  readonly sentEnvelopes: SyncEnvelope[] = [];
  context: WatchContext | null = null;
  /** Holds transfers until `deliverTransfers` or `deliverEnvelope` is called. */
  isDeliveryDelayed = false;
  isDeliveryDuplicated = false;

  private status: WatchStatus = 'notConnected';
  private isInRange = true;
  private readonly bufferedMessages: string[] = [];
  private readonly messages = new FakeEventSource<string>();
  private readonly statusChanges = new FakeEventSource();

  async sendEnvelope(envelope: SyncEnvelope): Promise<void> {
    this.sentEnvelopes.push(envelope);
    this.enqueueTransfer(envelope);
  }

  async updateContext(context: WatchContext): Promise<void> {
    this.context = context;
  }

  onMessage(listener: (json: string) => void): () => void {
    const unsubscribe = this.messages.addListener(listener);
    this.bufferedMessages.splice(0).forEach((json) => listener(json));
    return unsubscribe;
  }

  getStatus(): WatchStatus {
    return this.status;
  }

  onStatusChange(listener: () => void): () => void {
    return this.statusChanges.addListener(listener);
  }

  setStatus(status: WatchStatus): void {
    this.status = status;
    this.statusChanges.emitEvent();
  }

  /** Coming into range makes the watch resend its whole queue. */
  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (!isInRange) return;
    this.pendingResults.forEach((result) => this.sendResult(result));
    if (!this.isDeliveryDelayed) this.deliverTransfers();
  }

  completeWatchTest(result: TestResult): void {
    const watchResult: TestResult = { ...result, source: 'watch', syncState: 'pending' };
    this.pendingResults.set(result.id, watchResult);
    this.sendResult(watchResult);
  }

  deliverTransfers(): void {
    for (const envelope of this.transfers.splice(0)) {
      this.deliverEnvelope(envelope);
      if (this.isDeliveryDuplicated) this.deliverEnvelope(envelope);
    }
  }

  deliverEnvelope(envelope: SyncEnvelope): void {
    if (envelope.type === 'result') this.deliverMessageToPhone(JSON.stringify(envelope));
    else this.pendingResults.delete(envelope.id);
  }

  deliverMessageToPhone(json: string): void {
    if (this.messages.listeners.size > 0) this.messages.emitEvent(json);
    else this.bufferedMessages.push(json);
  }

  /** Drops everything that lived in the phone's process. */
  terminatePhoneProcess(): void {
    this.messages.listeners.clear();
    this.statusChanges.listeners.clear();
    this.bufferedMessages.length = 0;
  }

  private sendResult(result: TestResult): void {
    this.enqueueTransfer({ type: 'result', version: 1, result });
  }

  private enqueueTransfer(envelope: SyncEnvelope): void {
    this.transfers.push(envelope);
    if (this.isInRange && !this.isDeliveryDelayed) this.deliverTransfers();
  }
}
