import type { AudioPlayback } from './audioPlayback';
import type { AudioRecorderFactory } from './audioRecorder';
import type { BillingService } from './billing';
import type { Connectivity } from './connectivity';
import type { LocalMediaStorage } from './localMediaStorage';
import type { SystemSettings } from './systemSettings';

/** Everything that an entry point supplies to the app. */
export interface AppServices {
  apiUrl: string;
  audioPlayback: AudioPlayback;
  createAudioRecorder: AudioRecorderFactory;
  billing: BillingService;
  connectivity: Connectivity;
  mediaStorage: LocalMediaStorage;
  systemSettings: SystemSettings;
}
