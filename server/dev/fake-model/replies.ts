import type { DiagnosisReply } from '../../src/modules/analysis/diagnosis.schemas.js';
import { selectCondition } from './condition.js';
import { createPhotoDiagnosis } from './photo-diagnosis.js';
import type { FakeModelRequest } from './protocol.js';
import type { FakeModelSettings } from './settings.js';

function createUnrecognisedReply(unrecognisedReason: string): DiagnosisReply {
  return {
    recognised: false,
    unrecognisedReason,
    issues: [],
    wearScore: null,
    safetyRisk: null,
    safetySummary: null,
    actionItems: [],
  };
}

function createPhotoReply(
  { data, imageUrl = '' }: FakeModelRequest,
  settings: FakeModelSettings,
): DiagnosisReply {
  if (settings.scenario === 'unrecognised') {
    return createUnrecognisedReply(
      "We couldn't find that part in the photo. Move closer so it fills the frame.",
    );
  }
  const diagnosis = createPhotoDiagnosis(data, selectCondition(settings, imageUrl));
  return { recognised: true, unrecognisedReason: null, ...diagnosis };
}

export function createReply(request: FakeModelRequest, settings: FakeModelSettings): object {
  if (request.imageUrl) return createPhotoReply(request, settings);
  throw new Error(`The fake model has no reply for this ${request.schemaName} request`);
}
