import type { KeyValueStorage, SecureStorage } from '../../src/device/storage';

export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** While true, `set` throws, as it does on a full disk. */
  isFull = false;

  getString(key: string): string | undefined {
    return this.entries.get(key);
  }

  set(key: string, value: string): void {
    if (this.isFull) {
      throw new Error(`Cannot write key "${key}": the storage is full`);
    }
    this.entries.set(key, value);
  }

  remove(key: string): void {
    this.entries.delete(key);
  }

  getAllKeys(): string[] {
    return [...this.entries.keys()];
  }
}

export class MemoryKeychain implements SecureStorage {
  readonly entries = new Map<string, string>();

  async read(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async write(key: string, value: string): Promise<void> {
    this.entries.set(key, value);
  }

  async remove(key: string): Promise<void> {
    this.entries.delete(key);
  }
}
