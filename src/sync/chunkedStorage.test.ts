import AsyncStorage from '@react-native-async-storage/async-storage';
import { createChunkedStorage } from './chunkedStorage';

const storage = createChunkedStorage('cache');

it('reads back a value that spans several chunks', async () => {
  const value = '0123456789'.repeat(100_000);

  await storage.setItem('cache-list', value);

  expect(await storage.entries()).toEqual([['cache-list', value]]);
});

it('reads back a short value that replaced a long one', async () => {
  await storage.setItem('cache-list', 'x'.repeat(1_000_000));

  await storage.setItem('cache-list', 'short');

  expect(await storage.getItem('cache-list')).toBe('short');
});

it('never splits a surrogate pair', async () => {
  await storage.setItem('cache-list', `x${'🚲'.repeat(200_000)}`);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(entries.every(([, chunk]) => chunk.isWellFormed())).toBe(true);
});

it('removes every chunk of a value', async () => {
  await storage.setItem('cache-list', 'x'.repeat(1_000_000));

  await storage.removeItem('cache-list');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
