import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { BIKE_ID, buildAnalysingScan } from '@test/factories';
import { buildApiError, interceptApi, mockApi } from '@test/mockApi';
import { createCapturedFile, setPhoneOnline } from '@test/phone';
import { launchSession, waitUntilFetched } from '@test/testSession';
import { File } from 'expo-file-system';
import { getQueuedScans } from '@/stores/scanQueueStore';
import { useSessionStore } from '@/stores/sessionStore';
import { getCachedSummaries } from './cacheUpdates';
import { queryKeys } from './queries';
import { cancelQueuedScan, enqueueScan } from './scanQueue';

const OTHER_USER_ID = '33333333-3333-4333-8333-333333333333';
const PHOTO_DRAFT = {
  kind: 'photo',
  bikeId: BIKE_ID,
  component: 'chain',
  wheelPosition: null,
  note: null,
};

let api;

beforeEach(() => {
  api = mockApi();
});

function enqueuePhoto(session) {
  return enqueueScan(session, PHOTO_DRAFT, createCapturedFile());
}

function getMediaUri(session, scanId) {
  return session.services.mediaStorage.getMediaUri(`${scanId}.jpg`);
}

/** Accepts the next upload of this scan. */
function acceptUpload(scanId, onUpload = () => {}) {
  return interceptApi()
    .post('/scans', (body) => body.includes(scanId))
    .reply(202, async () => {
      await onUpload();
      const scan = buildAnalysingScan({ id: scanId });
      api.scans = [scan, ...api.scans.filter(({ id }) => id !== scanId)];
      return scan;
    });
}

async function waitUntilQueueIsEmpty() {
  await waitFor(() => expect(getQueuedScans()).toEqual([]));
}

it('appends the media as a React Native file part', async () => {
  const appendSpy = jest.spyOn(FormData.prototype, 'append');
  const session = await launchSession();
  const scanId = await enqueuePhoto(session);
  acceptUpload(scanId);

  session.syncNow();
  await waitUntilQueueIsEmpty();

  expect(appendSpy).toHaveBeenCalledWith('media', {
    uri: getMediaUri(session, scanId),
    name: `${scanId}.jpg`,
    type: 'image/jpeg',
  });
});

it('uploads a queued scan when the connection returns', async () => {
  setPhoneOnline(false);
  const upload = acceptUpload(await enqueuePhoto(await launchSession()));

  setPhoneOnline(true);

  await waitFor(() => expect(upload.isDone()).toBe(true));
});

it('uploads a queued scan after a restart', async () => {
  const upload = acceptUpload(await enqueuePhoto(await launchSession()));

  await launchSession();

  await waitFor(() => expect(upload.isDone()).toBe(true));
});

it('resends the same id after a lost response and keeps one scan', async () => {
  const session = await launchSession();
  const scanId = await enqueuePhoto(session);
  api.scans = [buildAnalysingScan({ id: scanId })];
  interceptApi().post('/scans').replyWithError('socket hang up');
  acceptUpload(scanId);

  session.syncNow();
  await waitUntilQueueIsEmpty();
  await waitUntilFetched(session);

  expect(getCachedSummaries(session.queryClient).map(({ id }) => id)).toEqual([scanId]);
});

it('keeps a scan pending after a 5xx and uploads the next one', async () => {
  const session = await launchSession();
  const firstScanId = await enqueuePhoto(session);
  interceptApi().post('/scans').reply(503, buildApiError('database_unavailable'));
  acceptUpload(await enqueuePhoto(session));

  session.syncNow();

  await waitFor(() =>
    expect(getQueuedScans()).toMatchObject([{ id: firstScanId, errorCode: null }]),
  );
});

it('fails a scan after a 4xx and keeps its media across a restart', async () => {
  const session = await launchSession();
  const scanId = await enqueuePhoto(session);
  interceptApi().post('/scans').reply(402, buildApiError('quota_exceeded'));

  session.syncNow();
  await waitFor(() => expect(getQueuedScans()).toMatchObject([{ errorCode: 'quota_exceeded' }]));

  expect(getMediaUri(await launchSession(), scanId)).not.toBeNull();
});

it('fails a scan whose file is missing and uploads the next one', async () => {
  const session = await launchSession();
  const firstScanId = await enqueuePhoto(session);
  new File(getMediaUri(session, firstScanId)).delete();
  acceptUpload(await enqueuePhoto(session));

  session.syncNow();

  await waitFor(() =>
    expect(getQueuedScans()).toMatchObject([{ id: firstScanId, errorCode: 'media_lost' }]),
  );
});

it('never sends a queued scan under another account', async () => {
  const firstUpload = acceptUpload(await enqueuePhoto(await launchSession()));
  const otherSession = await launchSession({ userId: OTHER_USER_ID });
  const secondUpload = acceptUpload(await enqueuePhoto(otherSession));

  otherSession.syncNow();
  await waitFor(() => expect(secondUpload.isDone()).toBe(true));

  expect(firstUpload.isDone()).toBe(false);
});

it('keeps a scan through a 401 and uploads it when its user signs in again', async () => {
  const session = await launchSession();
  const scanId = await enqueuePhoto(session);
  interceptApi().post('/scans').reply(401, buildApiError('unauthorised'));
  session.syncNow();
  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());
  const upload = acceptUpload(scanId);

  await launchSession();

  await waitFor(() => expect(upload.isDone()).toBe(true));
});

it('deletes a scan that the rider discarded during its upload', async () => {
  const session = await launchSession();
  const scanId = await enqueuePhoto(session);
  acceptUpload(scanId, () => cancelQueuedScan(session, scanId));
  const deletion = interceptApi().delete(`/scans/${scanId}`).reply(204);

  session.syncNow();

  await waitFor(() => expect(deletion.isDone()).toBe(true));
});

it('deletes a scan that the rider discarded after a lost response', async () => {
  setPhoneOnline(false);
  const session = await launchSession();
  const scanId = await enqueuePhoto(session);
  api.scans = [buildAnalysingScan({ id: scanId })];
  interceptApi()
    .delete(`/scans/${scanId}`)
    .reply(204, () => void (api.scans = []));

  await cancelQueuedScan(session, scanId);
  setPhoneOnline(true);

  await waitFor(() => expect(getCachedSummaries(session.queryClient)).toEqual([]));
});

it('refetches the bikes after an upload for a deleted bike', async () => {
  const session = await launchSession();
  await waitUntilFetched(session);
  await enqueuePhoto(session);
  api.bikes = [];
  interceptApi().post('/scans').reply(404, buildApiError('not_found'));

  session.syncNow();

  await waitFor(() => expect(session.queryClient.getQueryData(queryKeys.bikes)).toEqual([]));
});

it('rejects with storage_full and keeps earlier scans when the queue cannot be written', async () => {
  const session = await launchSession();
  setPhoneOnline(false);
  const firstScanId = await enqueuePhoto(session);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(enqueuePhoto(session)).rejects.toMatchObject({ code: 'storage_full' });

  expect(getQueuedScans()).toMatchObject([{ id: firstScanId }]);
});

it('uploads queued scans when a cache entry is corrupt', async () => {
  const session = await launchSession();
  await waitUntilFetched(session);
  const upload = acceptUpload(await enqueuePhoto(session));
  await AsyncStorage.setItem(`wearline:cache:${session.userId}-["bikes"]#0`, '{"state":');

  await launchSession();

  await waitFor(() => expect(upload.isDone()).toBe(true));
});
