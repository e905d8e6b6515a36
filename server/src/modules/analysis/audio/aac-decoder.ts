// @audio/decode-aac (FAAD2) is licensed under GPL-2.0. Only this file may import it.
import { decoder as createDecoder } from '@audio/decode-aac';
import { ApiError } from '../../../http/errors.js';
import type { Signal } from './dsp/signal.js';
import { getSum } from './dsp/statistics.js';
import { assertProvisionalDuration } from './duration-limits.js';
import type { AacTrack } from './m4a.js';

const MIN_SAMPLE_RATE_HZ = 8_000;
const MAX_SAMPLE_RATE_HZ = 96_000;
/** The decoder withholds its first frame, and a recorder's last packet may be incomplete. */
const MAX_UNDECODED_PACKET_COUNT = 3;

function mixToMono(channels: Float32Array[]): Float32Array {
  const mono = new Float32Array(channels[0]?.length ?? 0);
  for (const channel of channels) {
    channel.forEach((sample, index) => {
      mono[index] = (mono[index] ?? 0) + sample / channels.length;
    });
  }
  return mono;
}

function concatenateFrames(frames: Float32Array[]): Float32Array {
  const samples = new Float32Array(getSum(frames.map((frame) => frame.length)));
  let offset = 0;
  for (const frame of frames) {
    samples.set(frame, offset);
    offset += frame.length;
  }
  return samples;
}

/** Decodes one packet at a time, so that a header that understates the duration cannot exhaust memory. */
export async function decodeAac({ description, packets }: AacTrack): Promise<Signal> {
  const decoder = await createDecoder({ asc: description });
  const frames: Float32Array[] = [];
  let sampleRateHz = 0;
  let durationSec = 0;
  try {
    for (const packet of packets) {
      const { channelData, sampleRate } = decoder.decode(packet.data);
      if (channelData.length === 0) continue;

      const frame = mixToMono(channelData);
      frames.push(frame);
      sampleRateHz = sampleRate;
      durationSec += frame.length / sampleRate;
      assertProvisionalDuration(durationSec);
    }
  } finally {
    decoder.free();
  }

  if (frames.length === 0 || packets.length - frames.length > MAX_UNDECODED_PACKET_COUNT) {
    throw new ApiError(
      'media_corrupt',
      `Only ${frames.length} of ${packets.length} AAC packets decode`,
    );
  }
  if (sampleRateHz < MIN_SAMPLE_RATE_HZ || sampleRateHz > MAX_SAMPLE_RATE_HZ) {
    throw new ApiError(
      'media_unsupported',
      `sampleRateHz must be between ${MIN_SAMPLE_RATE_HZ} and ${MAX_SAMPLE_RATE_HZ}, received ${sampleRateHz}`,
    );
  }
  return { samples: concatenateFrames(frames), sampleRateHz };
}
