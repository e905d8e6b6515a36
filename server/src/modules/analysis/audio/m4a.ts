import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  Logging,
  LogLevel,
  MP4,
  Mp4OutputFormat,
  Output,
  type EncodedPacket,
  type InputAudioTrack,
} from 'mediabunny';
import { ApiError } from '../../../http/errors.js';
import { getSum } from './dsp/statistics.js';
import { assertProvisionalDuration } from './duration-limits.js';

/** The duration in a header is approximate. */
const DURATION_TOLERANCE_SEC = 0.25;

// Its warnings about a bad upload would be plain text among the JSON log lines.
Logging.level = LogLevel.Silent;

export interface AacTrack {
  codec: string;
  sampleRate: number;
  numberOfChannels: number;
  /** The AudioSpecificConfig of ISO/IEC 14496-3. */
  description: Uint8Array;
  packets: EncodedPacket[];
}

async function getAacTrack(input: Input): Promise<InputAudioTrack> {
  if (!(await input.canRead()))
    throw new ApiError('media_unsupported', 'media must be an m4a file');

  const videoTracks = await input.getVideoTracks();
  const track = await input.getPrimaryAudioTrack();
  if (!track || (await track.getCodec()) !== 'aac' || videoTracks.length > 0) {
    throw new ApiError('media_unsupported', 'media must hold AAC audio and no video');
  }
  return track;
}

async function readPackets(track: InputAudioTrack): Promise<EncodedPacket[]> {
  // computeDuration() counts only the packets that are present; a fragmented file declares none.
  const declaredDurationSec =
    (await track.getDurationFromMetadata()) ?? (await track.computeDuration());
  assertProvisionalDuration(declaredDurationSec);

  const packets: EncodedPacket[] = [];
  let endSec = 0;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    packets.push(packet);
    endSec = packet.timestamp + packet.duration;
  }
  assertProvisionalDuration(getSum(packets.map((packet) => packet.duration)));
  if (endSec < declaredDurationSec - DURATION_TOLERANCE_SEC) {
    throw new ApiError(
      'media_corrupt',
      `media ends at ${endSec.toFixed(2)} s of a declared ${declaredDurationSec.toFixed(2)} s`,
    );
  }
  return packets;
}

/** Demuxes without decoding, and refuses a file that is too long, truncated or not AAC. */
export async function readM4a(bytes: Uint8Array): Promise<AacTrack> {
  const track = await getAacTrack(new Input({ source: new BufferSource(bytes), formats: [MP4] }));
  const config = await track.getDecoderConfig();
  if (!(config?.description instanceof Uint8Array))
    throw new ApiError('media_corrupt', 'media has no AudioSpecificConfig');

  const { codec, sampleRate, numberOfChannels, description } = config;
  return { codec, sampleRate, numberOfChannels, description, packets: await readPackets(track) };
}

/** A new container with the packets alone: no location, device name or other tag carries over. */
export async function writeM4a({ packets, ...decoderConfig }: AacTrack): Promise<Uint8Array> {
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();

  let timestamp = 0;
  for (const packet of packets) {
    await source.add(packet.clone({ timestamp }), { decoderConfig });
    timestamp += packet.duration;
  }
  await output.finalize();

  if (!output.target.buffer) throw new Error('BufferTarget has no buffer after finalize()');
  return new Uint8Array(output.target.buffer);
}
