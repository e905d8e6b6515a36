import type { ServiceRecord } from './api';

export interface StepCompletionChange {
  type: 'step_completion';
  scanId: string;
  guideId: string;
  stepId: string;
  done: boolean;
  updatedAt: string;
}

export type Change =
  | StepCompletionChange
  | { type: 'create_service_record'; record: ServiceRecord }
  | { type: 'delete_service_record'; recordId: string }
  | { type: 'delete_scan'; scanId: string };

/** An edit that the app already shows and the server has not confirmed. */
export type UnsyncedChange = Change & { userId: string };
