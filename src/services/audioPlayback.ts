import { setAudioModeAsync } from 'expo-audio';

export interface PlaybackSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface AudioPlayback {
  /** Readies the device to play `source`, and resolves with what to give expo-audio's player. */
  preparePlayback(source: PlaybackSource): Promise<PlaybackSource>;
}

/** iOS resets every omitted flag to false, and cannot record unless `playsInSilentMode` is true. */
export function setAudioMode(mode: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: mode === 'recording' ? 'doNotMix' : 'mixWithOthers',
  });
}

export const deviceAudioPlayback: AudioPlayback = {
  async preparePlayback({ uri, headers }) {
    await setAudioMode('playback');
    return { uri, headers };
  },
};
