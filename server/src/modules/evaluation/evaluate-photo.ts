import { ApiError } from '../../http/errors.js';
import type { ModelClient } from '../../infrastructure/model-client.js';
import { ModelError } from '../../infrastructure/model-error.js';
import { getAnalyser } from '../analysis/analysers.js';
import type { AnalysisSubject } from '../analysis/analysis.types.js';
import { buildScanResult } from '../analysis/scan-result.js';
import type { PhotoComponent } from '../scans/scans.schemas.js';
import type { Label } from './labelled-photos.js';

const UNKNOWN_BIKE: AnalysisSubject['bike'] = {
  make: null,
  model: null,
  motorPosition: null,
  brakeType: null,
  driveType: null,
};

export type EvaluationOutcome = Label | ModelError['code'] | 'file_refused';

export interface PhotoEvaluation {
  outcome: EvaluationOutcome;
  /** Null unless the model gave a valid reply. */
  latencyMs: number | null;
  errorMessage?: string;
}

async function analysePhoto(
  modelClient: ModelClient,
  component: PhotoComponent,
  upload: Buffer,
): Promise<PhotoEvaluation> {
  const analyser = getAnalyser('photo');
  const { file } = await analyser.prepareMedia(upload);
  const scan = {
    component,
    wheelPosition: null,
    note: null,
    noiseCondition: null,
    acousticFeatures: null,
  };

  const startMs = performance.now();
  const analysis = await analyser.diagnose(modelClient, {
    scan,
    bike: UNKNOWN_BIKE,
    media: file.content,
  });
  return {
    outcome: analysis.recognised ? buildScanResult(analysis.diagnosis).wearLevel : 'unrecognised',
    latencyMs: analysis.modelName === null ? null : performance.now() - startMs,
  };
}

/** Analyses a photo as a scan would, but with one attempt, so that a retry hides no bad reply. */
export async function evaluatePhoto(
  modelClient: ModelClient,
  component: PhotoComponent,
  upload: Buffer,
): Promise<PhotoEvaluation> {
  try {
    return await analysePhoto(modelClient, component, upload);
  } catch (error) {
    if (error instanceof ModelError)
      return { outcome: error.code, latencyMs: null, errorMessage: error.message };
    if (error instanceof ApiError)
      return { outcome: 'file_refused', latencyMs: null, errorMessage: error.message };
    throw error;
  }
}
