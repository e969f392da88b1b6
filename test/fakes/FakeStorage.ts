import { encodeEntry, type StoredState } from '../../src/domain/storedState';
import type { KeyValueStorage } from '../../src/services/storage';

export function encodeStoredState(state: Partial<StoredState>): Map<string, string> {
  return new Map(Object.entries(state).map(([key, value]) => [key, encodeEntry(value) ?? '']));
}

export class FakeStorage implements KeyValueStorage {
  readonly failingReadKeys = new Set<string>();
  readonly failingWriteKeys = new Set<string>();
  /** Awaited before each operation takes effect, so that it can delay or reject the operation. */
  beforeOperation: () => Promise<unknown> = async () => {};

  constructor(readonly entries = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    await this.beforeOperation();
    if (this.failingReadKeys.has(key)) throw new Error(`I/O error on key ${key}`);
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, text: string): Promise<void> {
    await this.beforeOperation();
    if (this.failingWriteKeys.has(key)) throw new Error('No space left on device');
    this.entries.set(key, text);
  }

  async removeItem(key: string): Promise<void> {
    await this.beforeOperation();
    this.entries.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    await this.beforeOperation();
    return [...this.entries.keys()];
  }

  /** Holds every later operation until the returned function is called. */
  suspendOperations(): () => void {
    let resumeOperations = () => {};
    const resumed = new Promise<void>((resolve) => {
      resumeOperations = resolve;
    });
    this.beforeOperation = () => resumed;
    return resumeOperations;
  }
}
