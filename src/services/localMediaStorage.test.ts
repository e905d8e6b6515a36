import { createCapturedFile } from '@test/phone';
import { File, Paths } from 'expo-file-system';
import { deviceMediaStorage } from './localMediaStorage';

beforeEach(() => deviceMediaStorage.deleteMedia(() => true));

it('saves media in the document directory, which the system does not purge', async () => {
  await deviceMediaStorage.saveMedia(createCapturedFile(), 'scan.jpg');

  expect(deviceMediaStorage.getMediaUri('scan.jpg')).toContain(Paths.document.uri);
});

it('keeps saved media when the captured file is deleted', async () => {
  const capturedUri = createCapturedFile();
  await deviceMediaStorage.saveMedia(capturedUri, 'scan.jpg');

  new File(capturedUri).delete();

  expect(await new File(deviceMediaStorage.getMediaUri('scan.jpg')).text()).toBe('media');
});

it('deletes only the files that match', async () => {
  await deviceMediaStorage.saveMedia(createCapturedFile(), 'queued.jpg');
  await deviceMediaStorage.saveMedia(createCapturedFile(), 'uploaded.jpg');

  await deviceMediaStorage.deleteMedia((fileName) => fileName !== 'queued.jpg');

  expect(deviceMediaStorage.getMediaUri('queued.jpg')).not.toBeNull();
  expect(deviceMediaStorage.getMediaUri('uploaded.jpg')).toBeNull();
});
