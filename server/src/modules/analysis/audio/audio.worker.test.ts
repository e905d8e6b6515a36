import { decoder as createDecoder } from '@audio/decode-aac';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { resizeSound, TEST_SOUNDS } from '../../../../test/test-sounds.js';
import { decodeAac } from './aac-decoder.js';
import processRecording from './audio.worker.js';
import { readM4a, writeM4a } from './m4a.js';
import { encodeWav } from './wav.js';

vi.mock('@audio/decode-aac', { spy: true });
beforeEach(() => {
  vi.clearAllMocks();
});

function readTags(m4a: Uint8Array) {
  return new Input({ source: new BufferSource(m4a), formats: [MP4] }).getMetadataTags();
}

describe('processRecording', () => {
  it.each([
    ['a 10-minute file', 'audio_too_long', () => resizeSound(TEST_SOUNDS.quietRoom, 600)],
    [
      'a file that is cut off in its audio',
      'media_corrupt',
      () => TEST_SOUNDS.motorHum.subarray(0, 25_000),
    ],
    [
      'a file that is cut off in its index',
      'media_corrupt',
      () => TEST_SOUNDS.motorHum.subarray(0, 300),
    ],
    ['ALAC in an m4a container', 'media_unsupported', () => TEST_SOUNDS.alac],
    [
      'a WAV file',
      'media_unsupported',
      () => encodeWav({ samples: new Float32Array(80_000), sampleRateHz: 16_000 }),
    ],
  ])('refuses %s as %s without decoding it', async (_description, code, createUpload) => {
    const result = await processRecording(await createUpload());

    expect(result).toMatchObject({ error: { code } });
    expect(createDecoder).not.toHaveBeenCalled();
  });

  it.each([4.6, 30.9])('accepts a recording of %d s', async (durationSec) => {
    const result = await processRecording(await resizeSound(TEST_SOUNDS.stereoTone, durationSec));

    expect(result).toMatchObject({ durationSec: expect.closeTo(durationSec, 1) });
  });

  it.each([
    [4.4, 'audio_too_short'],
    [31.1, 'audio_too_long'],
  ])('refuses a recording of %d s as %s', async (durationSec, code) => {
    const result = await processRecording(await resizeSound(TEST_SOUNDS.stereoTone, durationSec));

    expect(result).toMatchObject({ error: { code } });
  });

  it('refuses a valid container whose packets are not AAC', async () => {
    const damaged = Buffer.from(TEST_SOUNDS.motorHum).fill(0xab, 10_000);

    expect(await processRecording(damaged)).toMatchObject({ error: { code: 'media_corrupt' } });
  });
});

describe('decodeAac', () => {
  it('stops at the duration limit when the header understates the duration', async () => {
    const track = await readM4a(TEST_SOUNDS.motorHum);
    const tenMinutesOfPackets = Array(60).fill(track.packets).flat();

    await expect(decodeAac({ ...track, packets: tenMinutesOfPackets })).rejects.toThrow(
      /received 31\.\d+$/,
    );
  });
});

describe('writeM4a', () => {
  it('drops the title and location tags', async () => {
    const rewritten = Buffer.from(await writeM4a(await readM4a(TEST_SOUNDS.stereoTone)));

    expect(await readTags(TEST_SOUNDS.stereoTone)).toMatchObject({
      title: 'Home street',
      raw: { loci: expect.anything() },
    });
    // creationTime is the time of writing.
    expect(await readTags(rewritten)).toEqual({ creationTime: expect.any(Date) });
  });

  it('keeps the audio packets unchanged', async () => {
    const track = await readM4a(TEST_SOUNDS.stereoTone);

    const rewrittenTrack = await readM4a(await writeM4a(track));

    expect(rewrittenTrack.packets.map((packet) => packet.data)).toEqual(
      track.packets.map((packet) => packet.data),
    );
  });
});
