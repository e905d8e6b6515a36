import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildQueuedScan } from '@test/factories';
import { createCapturedFile, setPhoneOnline } from '@test/phone';
import { launchSession } from '@test/testSession';
import { getQueuedScans, removeQueuedScans, useScanQueueStore } from '@/stores/scanQueueStore';
import { discardLocalScan, enqueueScan } from './scanQueue';

const QUEUE_KEY = useScanQueueStore.persist.getOptions().name;

beforeEach(() => setPhoneOnline(false));

function enqueuePhoto(session) {
  return enqueueScan(session, buildQueuedScan(), createCapturedFile());
}

async function launchWithFailedQueueRead() {
  const getItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation((key) =>
    key === QUEUE_KEY ? Promise.reject(new Error('SQLITE_IOERR')) : getItem(key),
  );
  const session = await launchSession();
  AsyncStorage.getItem.mockImplementation(getItem);
  return session;
}

it('keeps queued media when the queue cannot be read at launch', async () => {
  const scanId = await enqueuePhoto(await launchSession());

  await launchWithFailedQueueRead();

  const { services } = await launchSession();
  expect(services.mediaStorage.getMediaUri(`${scanId}.jpg`)).not.toBeNull();
});

it('does not overwrite a queue that could not be read', async () => {
  const scanId = await enqueuePhoto(await launchSession());

  await enqueuePhoto(await launchWithFailedQueueRead()).catch(() => {});

  await launchSession();
  expect(getQueuedScans()).toMatchObject([{ id: scanId }]);
});

it('replaces a queue whose saved value is not JSON', async () => {
  await AsyncStorage.setItem(QUEUE_KEY, '{"state":');

  const scanId = await enqueuePhoto(await launchSession());

  await launchSession();
  expect(getQueuedScans()).toMatchObject([{ id: scanId }]);
});

it("deletes a discarded scan's file and keeps the file of an uploaded scan", async () => {
  const session = await launchSession();
  const { mediaStorage } = session.services;
  const uploadedScanId = await enqueuePhoto(session);
  await removeQueuedScans(({ id }) => id === uploadedScanId);
  const discardedScanId = await enqueuePhoto(session);

  await discardLocalScan(mediaStorage, discardedScanId);

  expect(mediaStorage.getMediaUri(`${discardedScanId}.jpg`)).toBeNull();
  expect(mediaStorage.getMediaUri(`${uploadedScanId}.jpg`)).not.toBeNull();
});
