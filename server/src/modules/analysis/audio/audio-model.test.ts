import { expect, it } from 'vitest';
import { analyseScan, createTestUser, fakeModel, setUpTestServer } from '../../../../test/index.js';
import { TEST_SOUNDS } from '../../../../test/test-sounds.js';
import { findDominantFrequencyHz } from './dsp/tone.js';

setUpTestServer({ variables: { AUDIO_MODEL_NAME: 'test-audio-model' } });

async function analyseBrakeSqueal() {
  const user = await createTestUser({ isPro: true });
  return analyseScan(user, { kind: 'audio', component: 'brakes', media: TEST_SOUNDS.brakeSqueal });
}

function getSentWav() {
  const [{ body }] = fakeModel.getRequests('diagnosis');
  const { input_audio: inputAudio } = body.messages[1].content.find(
    (part) => part.type === 'input_audio',
  );
  return Buffer.from(inputAudio.data, 'base64');
}

it('sends the scan to AUDIO_MODEL_NAME without response_format', async () => {
  await analyseBrakeSqueal();

  const [{ body }] = fakeModel.getRequests('diagnosis');
  expect(body.model).toBe('test-audio-model');
  expect(body).not.toHaveProperty('response_format');
});

it('attaches a 16 kHz mono 16-bit WAV file', async () => {
  await analyseBrakeSqueal();

  const wav = getSentWav();
  expect({
    format: wav.toString('ascii', 8, 12),
    channelCount: wav.readUInt16LE(22),
    sampleRateHz: wav.readUInt32LE(24),
    bitsPerSample: wav.readUInt16LE(34),
    dataBytes: wav.readUInt32LE(40),
  }).toEqual({
    format: 'WAVE',
    channelCount: 1,
    sampleRateHz: 16_000,
    bitsPerSample: 16,
    dataBytes: wav.length - 44,
  });
});

it('keeps the pitch of the recording in the WAV file', async () => {
  await analyseBrakeSqueal();

  const pcm = new Int16Array(new Uint8Array(getSentWav().subarray(44)).buffer);
  expect(
    findDominantFrequencyHz({ samples: Float32Array.from(pcm), sampleRateHz: 16_000 }),
  ).toBeCloseTo(2400, -1);
});

it('keeps high confidence and safe from a model that has heard the audio', async () => {
  fakeModel.setDiagnosis({
    safetyRisk: 'safe',
    issues: [{ title: 'Wet pads', explanation: 'A brief squeal.', confidence: 'high' }],
  });

  const scan = await analyseBrakeSqueal();

  expect(scan).toMatchObject({ safetyRisk: 'safe', issues: [{ confidence: 'high' }] });
});
