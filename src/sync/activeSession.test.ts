import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { buildQueuedScan, buildScan, buildServiceRecord, USER_ID } from '@test/factories';
import { buildApiError, interceptApi, mockApi } from '@test/mockApi';
import { createCapturedFile, setPhoneOnline } from '@test/phone';
import { launchSession, waitUntilFetched } from '@test/testSession';
import { useSessionStore } from '@/stores/sessionStore';
import { addUnsyncedChange, getUnsyncedChanges } from '@/stores/unsyncedChangesStore';
import { enqueueScan } from './scanQueue';

function addUnsyncedRecord() {
  return addUnsyncedChange({
    type: 'create_service_record',
    userId: USER_ID,
    record: buildServiceRecord(),
  });
}

it('ends the session after a 401 and remembers its e-mail', async () => {
  mockApi({ failureStatus: 401 });

  await launchSession();

  await waitFor(() =>
    expect(useSessionStore.getState()).toEqual({
      session: null,
      expiredEmail: 'rider@example.com',
    }),
  );
});

it('keeps unsynced changes after a 401', async () => {
  mockApi();
  await addUnsyncedRecord();
  interceptApi().post('/service-records').reply(401, buildApiError('unauthorised'));

  await launchSession();
  await waitFor(() => expect(useSessionStore.getState().session).toBeNull());

  expect(getUnsyncedChanges()).toHaveLength(1);
});

it('ignores a 401 for an earlier session', async () => {
  mockApi();
  const earlierSession = await launchSession();
  await launchSession({ userId: 'other-user' });
  interceptApi().post('/auth/logout').reply(401, buildApiError('unauthorised'));

  await earlierSession.http.post('/auth/logout').catch(() => {});

  expect(useSessionStore.getState().session).toMatchObject({ userId: 'other-user' });
});

it('keeps the session after a network failure', async () => {
  setPhoneOnline(false);

  await waitUntilFetched(await launchSession());

  expect(useSessionStore.getState().session).not.toBeNull();
});

it("erases all of the user's stored values and files at sign-out", async () => {
  mockApi({ scans: [buildScan()] });
  const session = await launchSession();
  await waitUntilFetched(session);
  const scanId = await enqueueScan(session, buildQueuedScan(), createCapturedFile());
  await addUnsyncedRecord();

  await session.endAndErase();

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain(USER_ID);
  expect(session.services.mediaStorage.getMediaUri(`${scanId}.jpg`)).toBeNull();
});
