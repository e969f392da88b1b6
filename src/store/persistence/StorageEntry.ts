import {
  decodeEntry,
  EMPTY_STORED_STATE,
  encodeEntry,
  MAX_ENTRY_BYTES,
  type StorageKey,
  type StoredState,
} from '../../domain/storedState';
import type { Services } from '../../services';
import type { ReadStatus } from '../slices/readStatusesSlice';

export const CORRUPT_COPY_PREFIX = 'corrupt/';

export interface ReadOutcome<Key extends StorageKey> {
  status: ReadStatus;
  value?: StoredState[Key];
}

/** Reads one key without destroying it, and writes it one value at a time. Nothing rejects. */
export class StorageEntry<Key extends StorageKey> {
  private stagedValue: StoredState[Key] | undefined;
  /** `undefined` while the contents of storage are unknown. */
  private storedValue: StoredState[Key] | undefined;
  private lastWrite = Promise.resolve(true);
  private isWriteQueued = false;

  constructor(
    readonly key: Key,
    private readonly services: Pick<Services, 'clock' | 'logger' | 'storage'>,
  ) {}

  async readValue(): Promise<ReadOutcome<Key>> {
    const { clock, logger, storage } = this.services;
    try {
      const text = await storage.getItem(this.key);
      if (text === null) {
        this.storedValue ??= EMPTY_STORED_STATE[this.key];
        return { status: 'valid', value: EMPTY_STORED_STATE[this.key] };
      }
      const decoded = decodeEntry(this.key, text);
      if (decoded.status === 'valid') this.storedValue ??= decoded.value;
      if (decoded.status === 'corrupt') {
        const copyKey = `${CORRUPT_COPY_PREFIX}${this.key}/${clock.getDate().toISOString()}`;
        await storage.setItem(copyKey, text);
      }
      return decoded;
    } catch (error) {
      logger.logError(`Reading key ${this.key} failed`, error);
      return { status: 'rejected' };
    }
  }

  stageValue(state: StoredState): void {
    this.stagedValue = state[this.key];
  }

  /** Resolves to `false` when a staged value did not reach storage. */
  writeStagedValue(): Promise<boolean> {
    if (!this.isWriteQueued) {
      this.isWriteQueued = true;
      this.lastWrite = this.lastWrite.then(() => {
        this.isWriteQueued = false;
        return this.writeValue(this.stagedValue);
      });
    }
    return this.lastWrite;
  }

  private async writeValue(value: StoredState[Key] | undefined): Promise<boolean> {
    if (value === undefined || value === this.storedValue) return true;
    this.storedValue = undefined;
    try {
      const text = encodeEntry(value);
      if (text === null) throw new RangeError(`entry must be at most ${MAX_ENTRY_BYTES} bytes`);
      await this.services.storage.setItem(this.key, text);
      this.storedValue = value;
      return true;
    } catch (error) {
      this.services.logger.logError(`Writing key ${this.key} failed`, error);
      return false;
    }
  }
}
