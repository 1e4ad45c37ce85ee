export type StorageEntry = [key: string, value: string];

/** Durable storage on the device. Operations take effect in call order. */
export type KeyValueStorage = {
  listKeys: (prefix: string) => Promise<string[]>;
  /** Returns the values in the order of `keys`, with undefined for a missing key. */
  readValues: (keys: string[]) => Promise<(string | undefined)[]>;
  readByPrefix: (prefix: string) => Promise<StorageEntry[]>;
  /** Resolves once every entry is stored, and rejects if the device cannot store them. */
  writeEntries: (entries: StorageEntry[]) => Promise<void>;
  removeKeys: (keys: string[]) => Promise<void>;
  removeByPrefix: (prefix: string) => Promise<void>;
  /** Runs `task` while no other exclusive task runs, in any browser tab. Not reentrant. */
  runExclusive: <Result>(task: () => Promise<Result>) => Promise<Result>;
  /** Calls `listener` after an exclusive task of another browser tab. Absent where the app has one process. */
  subscribeToOtherTabs?: (listener: () => void) => () => void;
};
