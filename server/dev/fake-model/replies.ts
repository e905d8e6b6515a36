import type { DiagnosisReply } from '../../src/modules/analysis/diagnosis.schemas.js';
import { selectCondition } from './condition.js';
import { createGuideReply } from './guide-reply.js';
import { createPhotoDiagnosis } from './photo-diagnosis.js';
import type { FakeModelRequest } from './protocol.js';
import type { FakeModelSettings } from './settings.js';
import { createSoundDiagnosis } from './sound-diagnosis.js';

export const UNRECOGNISED_PHOTO_REASON =
  "We couldn't find that part in the photo. Move closer so it fills the frame.";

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
    return createUnrecognisedReply(UNRECOGNISED_PHOTO_REASON);
  }
  const diagnosis = createPhotoDiagnosis(data, selectCondition(settings, imageUrl));
  return { recognised: true, unrecognisedReason: null, ...diagnosis };
}

function createSoundReply({ data }: FakeModelRequest, settings: FakeModelSettings): DiagnosisReply {
  if (settings.scenario === 'unrecognised') {
    return createUnrecognisedReply(
      "We couldn't hear a bike in this recording. Hold the phone closer to the noise.",
    );
  }
  return { recognised: true, unrecognisedReason: null, ...createSoundDiagnosis(data, settings) };
}

export function createReply(request: FakeModelRequest, settings: FakeModelSettings): object {
  if (request.schemaName === 'guide') return createGuideReply(request.data);
  if (request.imageUrl) return createPhotoReply(request, settings);
  if (request.schemaName === 'diagnosis') return createSoundReply(request, settings);
  throw new Error(`The fake model has no reply for this ${request.schemaName} request`);
}
