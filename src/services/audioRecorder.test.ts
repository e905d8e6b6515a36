import { audioMock } from '@test/expoAudioMock';
import { createDeviceAudioRecorder } from './audioRecorder';

function createRecorder() {
  return createDeviceAudioRecorder(audioMock.recorder);
}

it('records AAC in m4a with metering', async () => {
  await createRecorder().start();

  expect(audioMock.recorder.prepareToRecordAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      extension: '.m4a',
      isMeteringEnabled: true,
      android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    }),
  );
});

it('sets a native time limit of 30 s', async () => {
  await createRecorder().start();

  expect(audioMock.recorder.record).toHaveBeenCalledWith({ forDuration: 30 });
});

it('writes each recording to a new file', async () => {
  const recorder = createRecorder();
  await recorder.start();
  const firstUri = await recorder.stop();

  await recorder.start();

  expect(await recorder.stop()).not.toBe(firstUri);
});

it('switches from the recording mode to the playback mode on stop', async () => {
  const recorder = createRecorder();
  await recorder.start();
  expect(audioMock.mode).toMatchObject({ allowsRecording: true, playsInSilentMode: true });

  await recorder.stop();

  expect(audioMock.mode).toMatchObject({ allowsRecording: false, playsInSilentMode: true });
});

it('starts again after record() has thrown', async () => {
  const recorder = createRecorder();
  audioMock.recorder.record.mockImplementationOnce(() => {
    throw new Error('start failed');
  });
  await expect(recorder.start()).rejects.toThrow('start failed');

  await recorder.start();

  expect(recorder.getStatus().isRecording).toBe(true);
});

it('rejects stop() after a media services reset, which discards the file', async () => {
  const recorder = createRecorder();
  await recorder.start();

  audioMock.recorder.emit({ isFinished: true, hasError: false, url: null });

  await expect(recorder.stop()).rejects.toThrow('did not produce a complete file');
});

it('reports silence when there is no metering value', () => {
  expect(createRecorder().getStatus().levelDbfs).toBe(-160);
});
