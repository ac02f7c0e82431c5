import type { KeyValueStorage } from '../../types/adapters';

export interface Format {
  version: number;
  /** The function at key `n` converts data of version `n` to version `n + 1`. */
  migrations?: Record<number, (data: unknown) => unknown>;
}

export interface VersionedStorage<Value> {
  /** Returns null for a value that is missing, damaged or of a version that cannot be converted. */
  readValue(name: string): Promise<Value | null>;
  readAllValues(): Promise<Value[]>;
  writeValue(name: string, value: Value): Promise<void>;
  removeValue(name: string): Promise<void>;
  listNames(): Promise<string[]>;
}

function decodeValue(text: string, format: Format): unknown {
  let { version, data }: { version: number; data: unknown } = JSON.parse(text);
  while (version !== format.version) {
    const migrate = format.migrations?.[version];
    if (!migrate) {
      return null;
    }
    data = migrate(data);
    version += 1;
  }
  return data;
}

/** JSON values under the keys `lowtag.<namespace>.<name>`, each with its format's version. */
export function createVersionedStorage<Value>(
  storage: KeyValueStorage,
  namespace: string,
  format: Format,
): VersionedStorage<Value> {
  const prefix = `lowtag.${namespace}.`;

  async function readValue(name: string): Promise<Value | null> {
    const text = await storage.getItem(prefix + name);
    try {
      return text === null ? null : (decodeValue(text, format) as Value | null);
    } catch {
      // One damaged value must not keep the others from loading.
      return null;
    }
  }

  async function listNames(): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  }

  return {
    readValue,
    listNames,
    async readAllValues() {
      const values = await Promise.all((await listNames()).map(readValue));
      return values.filter(value => value !== null);
    },
    writeValue: (name, data) =>
      storage.setItem(
        prefix + name,
        JSON.stringify({ version: format.version, data }),
      ),
    removeValue: name => storage.removeItem(prefix + name),
  };
}
