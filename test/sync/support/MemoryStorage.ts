import type { KeyValueStorage } from '../../../src/services/device/KeyValueStorage';

/** AsyncStorage in memory. It logs its writes and can be made to fail. */
export class MemoryStorage implements KeyValueStorage {
  /** Every value that was stored, in order. */
  writes: { key: string; value: string }[] = [];
  /** Writes and removals succeed this many more times, and then reject. */
  remainingWriteCount = Infinity;

  constructor(public values = new Map<string, string>()) {}

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.countWrite();
    this.values.set(key, value);
    this.writes.push({ key, value });
  }

  async removeItem(key: string): Promise<void> {
    this.countWrite();
    this.values.delete(key);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiSet(pairs: readonly (readonly [string, string])[]): Promise<void> {
    for (const [key, value] of pairs) await this.setItem(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) await this.removeItem(key);
  }

  findKeys(fragment: string): string[] {
    return [...this.values.keys()].filter((key) => key.includes(fragment));
  }

  private countWrite(): void {
    if (this.remainingWriteCount-- <= 0) throw new Error('database or disk is full');
  }
}
