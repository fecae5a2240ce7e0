import type { KeyValueStore } from '@snipstow/core';
import { createMMKV } from 'react-native-mmkv';

export function createKeyValueStore(dataDirectory: string): KeyValueStore {
  // MMKV creates the directory. Its default one would be included in iCloud device backups.
  const storage = createMMKV({ id: 'settings', path: `${dataDirectory}/mmkv` });
  return {
    getItem: (key) => storage.getString(key) ?? null,
    setItem: (key, value) => storage.set(key, value),
    removeItem: (key) => storage.remove(key),
  };
}
