import type { AudioPlayback } from './audioPlayback';
import type { AudioRecorderFactory } from './audioRecorder';
import type { ComponentType } from 'react';
import type { BillingService } from './billing';
import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './datePicker';
import type { LocalMediaStorage } from './localMediaStorage';
import type { ReportExporter } from './reportExporter';
import type { SystemSettings } from './systemSettings';

/** Everything that an entry point supplies to the app. */
export interface AppServices {
  apiUrl: string;
  audioPlayback: AudioPlayback;
  createAudioRecorder: AudioRecorderFactory;
  billing: BillingService;
  connectivity: Connectivity;
  DatePicker: ComponentType<DatePickerProps>;
  mediaStorage: LocalMediaStorage;
  reportExporter: ReportExporter;
  systemSettings: SystemSettings;
}
