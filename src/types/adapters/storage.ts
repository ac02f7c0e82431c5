/** Persistent and unencrypted. Android cannot read a value over about 2 MB. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Resolves once the value is on disk. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}
