import {
  type AudioRecorder as NativeRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { MAX_RECORDING_MS, SILENCE_DBFS } from '@/utils/recording';
import { setAudioMode } from './audioPlayback';

export interface RecorderStatus {
  /** False once the system has paused or ended the recording. */
  isRecording: boolean;
  durationMs: number;
  levelDbfs: number;
}

export interface AudioRecorder {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  start(): Promise<void>;
  getStatus(): RecorderStatus;
  /** Resolves with the uri of the m4a file, and rejects when the recording failed. */
  stop(): Promise<string>;
  /** Leaves the recording mode. Safe after the native recorder has been released. */
  endSession(): Promise<void>;
}

/** expo-audio creates its native recorder only through a hook, so the caller passes it in. */
export type AudioRecorderFactory = (nativeRecorder: NativeRecorder) => AudioRecorder;

// LOW_QUALITY writes 3gp on Android, which the server refuses.
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  isMeteringEnabled: true,
};

export function createDeviceAudioRecorder(nativeRecorder: NativeRecorder): AudioRecorder {
  let subscription: { remove: () => void } | undefined;
  let hasFailed = false;

  function endSession(): Promise<void> {
    subscription?.remove();
    subscription = undefined;
    return setAudioMode('playback');
  }

  return {
    hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,

    async start() {
      hasFailed = false;
      try {
        await setAudioMode('recording');
        // Without options, iOS overwrites the previous file. It also starts a prepared recorder by
        // itself on foreground, so preparing any earlier is unsafe.
        await nativeRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
        subscription = nativeRecorder.addListener('recordingStatusUpdate', (status) => {
          hasFailed ||= status.hasError || status.url === null;
        });
        // The native limit holds even when the JavaScript thread is blocked.
        nativeRecorder.record({ forDuration: MAX_RECORDING_MS / 1000 });
      } catch (error) {
        // Android refuses to prepare again until a prepared recorder is stopped.
        await Promise.allSettled([this.stop()]);
        throw error;
      }
    },

    getStatus() {
      const { isRecording, durationMillis, metering } = nativeRecorder.getStatus();
      return {
        isRecording: isRecording && !hasFailed,
        durationMs: durationMillis,
        levelDbfs: metering ?? SILENCE_DBFS,
      };
    },

    async stop() {
      try {
        await nativeRecorder.stop();
        const { uri } = nativeRecorder;
        if (hasFailed || !uri) throw new Error('The recorder did not produce a complete file');
        return uri;
      } finally {
        await endSession();
      }
    },

    endSession,
  };
}
