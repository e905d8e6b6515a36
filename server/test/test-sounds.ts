import { readFileSync } from 'node:fs';
import { readM4a, writeM4a } from '../src/modules/analysis/audio/m4a.js';

function readSound(relativePath: string): Buffer {
  return readFileSync(new URL(relativePath, import.meta.url));
}

/** All of them are synthetic. */
export const TEST_SOUNDS = {
  /** 10 s, 2400 Hz */
  brakeSqueal: readSound('../dev/sample-sounds/brake-squeal.m4a'),
  /** 10 s, 1.1 clicks a second */
  drivetrainClick: readSound('../dev/sample-sounds/drivetrain-click.m4a'),
  /** 10 s, 320 Hz */
  motorHum: readSound('../dev/sample-sounds/motor-hum.m4a'),
  /** 6 s of noise below -65 dBFS */
  quietRoom: readSound('fixtures/quiet-room.m4a'),
  /** 8 s of the same, with a faint click every 2 s */
  quietClicks: readSound('fixtures/quiet-clicks.m4a'),
  /** 1 s, 1000 Hz, in a phone's format (44.1 kHz, stereo, 128 kb/s), with title and location tags */
  stereoTone: readSound('fixtures/stereo-tone-with-tags.m4a'),
  /** 6 s of Apple Lossless in an m4a container */
  alac: readSound('fixtures/alac.m4a'),
};

/** Repeats or cuts a sound's packets, which changes its duration without an encoder. */
export async function resizeSound(m4a: Buffer, durationSec: number): Promise<Buffer> {
  const track = await readM4a(m4a);
  const packetDurationSec = 1024 / track.sampleRate;
  // The first and last packets hold the encoder's priming and padding.
  const loop = track.packets.slice(1, -1);
  const packetCount = Math.round(durationSec / packetDurationSec);
  const packets = Array.from({ length: Math.ceil(packetCount / loop.length) }, () => loop).flat();
  return Buffer.from(await writeM4a({ ...track, packets: packets.slice(0, packetCount) }));
}
