import type { AudioMode, RecordingOptions } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

// Reproduces the behaviour of expo-audio's Swift and Kotlin code that the app depends on.

export const { RecordingPresets } = jest.requireActual('expo-audio/src/RecordingConstants');

type Listener = (event: object) => void;

class SharedObjectMock {
  isReleased = false;
  callCountAfterRelease = 0;
  private readonly listeners = new Set<Listener>();

  addListener(_eventName: string, listener: Listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(event: object) {
    this.listeners.forEach((listener) => listener(event));
  }

  protected throwIfReleased() {
    if (!this.isReleased) return;
    this.callCountAfterRelease += 1;
    throw new Error('The shared object was released');
  }
}

export class RecorderMock extends SharedObjectMock {
  uri: string | null = null;
  isRecording = false;
  durationMillis = 0;
  metering = -20;
  private isPrepared = false;
  private fileCount = 0;

  prepareToRecordAsync = jest.fn(async (options?: RecordingOptions) => {
    this.throwIfReleased();
    if (Platform.OS === 'android' && this.isPrepared) throw new Error('Already prepared');
    this.isPrepared = true;
    if (options || Platform.OS === 'android') this.fileCount += 1;
    const file = new File(Paths.cache, `recording-${this.fileCount}.m4a`);
    file.create({ overwrite: true });
    this.uri = file.uri;
  });

  record = jest.fn((_options?: object) => {
    this.throwIfReleased();
    if (Platform.OS === 'ios' && !audioMock.mode.allowsRecording) {
      throw new Error('Recording is not allowed');
    }
    this.isRecording = true;
  });

  stop = jest.fn(async () => {
    this.throwIfReleased();
    this.finish();
  });

  getStatus() {
    this.throwIfReleased();
    const { isRecording, durationMillis, metering } = this;
    return { isRecording, durationMillis, metering: isRecording ? metering : undefined };
  }

  /** What a stop or the native time limit does. */
  finish() {
    this.isRecording = false;
    this.isPrepared = false;
    this.durationMillis = 0;
    this.emit({ isFinished: true, hasError: false, url: this.uri });
  }
}

class PlayerMock extends SharedObjectMock {
  replace = jest.fn((_source: object) => this.throwIfReleased());
  pause = jest.fn(() => this.throwIfReleased());
  play = jest.fn(() => {
    this.throwIfReleased();
    this.emit({ playing: true, currentTime: 0, duration: 10 });
  });
}

function createAudioMock() {
  return {
    isPermissionGranted: true,
    mode: {} as Partial<AudioMode>,
    recorder: new RecorderMock(),
    player: new PlayerMock(),
  };
}

/** The device's audio state. `recorder` and `player` are those that were mounted last. */
export const audioMock = createAudioMock();

beforeEach(() => {
  Object.assign(audioMock, createAudioMock());
});

function useSharedObject<T extends SharedObjectMock>(createObject: () => T) {
  const [sharedObject] = useState(createObject);
  useEffect(() => () => void Object.assign(sharedObject, { isReleased: true }), [sharedObject]);
  return sharedObject;
}

function createRecorder() {
  audioMock.recorder = new RecorderMock();
  return audioMock.recorder;
}

function createPlayer() {
  audioMock.player = new PlayerMock();
  return audioMock.player;
}

export const useAudioRecorder = () => useSharedObject(createRecorder);
export const useAudioPlayer = () => useSharedObject(createPlayer);

const getPermission = async () => ({ granted: audioMock.isPermissionGranted });
export const getRecordingPermissionsAsync = jest.fn(getPermission);
export const requestRecordingPermissionsAsync = jest.fn(getPermission);

export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  if (Platform.OS === 'ios' && mode.allowsRecording && !mode.playsInSilentMode) {
    throw new Error('allowsRecording requires playsInSilentMode');
  }
  audioMock.mode = mode;
}
