import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AsyncStorage as PersisterStorage } from '@tanstack/query-persist-client-core';

// Android cannot read a row over about 2 MB. A character takes at most 3 bytes of UTF-8.
const CHUNK_LENGTH = 300_000;
const CHUNK_SEPARATOR = '#';

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const limit = start + CHUNK_LENGTH;
    // Half of a surrogate pair cannot be stored as UTF-8.
    const end = (value.codePointAt(limit - 1) ?? 0) > 0xffff ? limit + 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKey(key: string, suffix: number | 'count'): string {
  return `${key}${CHUNK_SEPARATOR}${suffix}`;
}

function joinChunks(key: string, chunksByKey: Map<string, string | null>): string {
  const length = Number(chunksByKey.get(getChunkKey(key, 'count')));
  return Array.from({ length }, (_, index) => chunksByKey.get(getChunkKey(key, index))).join('');
}

function writeChunks(key: string, chunks: string[]): Promise<void> {
  return AsyncStorage.multiSet([
    ...chunks.map((chunk, index): [string, string] => [getChunkKey(key, index), chunk]),
    [getChunkKey(key, 'count'), String(chunks.length)],
  ]);
}

async function findStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function readEntries(prefix: string): Promise<[string, string][]> {
  const chunksByKey = new Map(await AsyncStorage.multiGet(await findStorageKeys(prefix)));
  const keys = [...chunksByKey.keys()].map((key) => key.slice(0, key.lastIndexOf(CHUNK_SEPARATOR)));
  return [...new Set(keys)].map((key) => [key, joinChunks(key, chunksByKey)]);
}

export async function removeStorageKeys(prefix: string, retainedPrefix?: string): Promise<void> {
  const keys = await findStorageKeys(prefix);
  const removedKeys = keys.filter((key) => !retainedPrefix || !key.startsWith(retainedPrefix));
  // Android rejects an empty list.
  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
}

/** AsyncStorage for values of any length, under keys that start with `prefix`. */
export function createChunkedStorage(prefix: string): PersisterStorage {
  return {
    entries: () => readEntries(prefix),
    getItem: async (key) => (await readEntries(key + CHUNK_SEPARATOR))[0]?.[1],
    setItem: (key, value) => writeChunks(key, splitIntoChunks(value)),
    removeItem: (key) => removeStorageKeys(key + CHUNK_SEPARATOR),
  };
}
