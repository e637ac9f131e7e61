import type { Keychain, KeyValueStorage } from '../../src/device/DeviceServices';

export class FakeStorage implements KeyValueStorage {
  /** Makes every write fail, as on a phone with no free space. */
  isFull = false;

  constructor(
    readonly values = new Map<string, string>(),
    private readonly onChange?: () => void,
  ) {}

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({ [key]: value });
  }

  async setMany(values: Record<string, string>): Promise<void> {
    if (this.isFull) {
      throw new Error(`storage is full, keys=${Object.keys(values)} were not written`);
    }
    Object.entries(values).forEach(([key, value]) => this.values.set(key, value));
    this.onChange?.();
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.values.delete(key));
    this.onChange?.();
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}

export class FakeKeychain implements Keychain {
  constructor(private readonly storage = new FakeStorage()) {}

  readToken(): Promise<string | null> {
    return this.storage.getItem('token');
  }

  writeToken(token: string): Promise<void> {
    return this.storage.setItem('token', token);
  }

  deleteToken(): Promise<void> {
    return this.storage.removeMany(['token']);
  }
}
