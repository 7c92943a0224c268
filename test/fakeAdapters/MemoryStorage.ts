import type { KeyValueStorage } from '@/adapters/storage';

export class MemoryStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.entries.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.entries.delete(key);
  }

  /** All keys and values as one text, for searching. */
  dumpEntries(): string {
    return [...this.entries].flat().join('\n');
  }
}
