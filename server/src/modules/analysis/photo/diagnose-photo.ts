import type { ModelClient } from '../../../infrastructure/model-client.js';
import type { AnalysisOutcome, AnalysisSubject } from '../analysis.types.js';
import { requestDiagnosis } from '../request-diagnosis.js';
import { findPhotoQualityProblem } from './photo-quality.js';
import { formatRubric, selectRubricNames } from './rubrics.js';

const PHOTO_INSTRUCTIONS = `You are an experienced e-bike mechanic. A rider has sent one photo and wants to know how worn the part is and whether the bike is safe to ride. E-bikes are heavy and fast, so their brakes, tires and drivetrains work harder than a normal bike's.

First decide whether you can judge it. The photo is not recognised if it shows no bicycle part, shows a different part from any described below, or is too blurred, dark or distant. Never guess a result from such a photo.

Then inspect the part as you would in the workshop, and score it against the matching rubric. Tell dirt from wear. A photo can prove damage, but cannot prove that a part is within its wear limit, so say what still needs checking by hand. If you also see a hazard on a neighbouring part, report it and let it set safetyRisk.`;

export async function diagnosePhoto(
  modelClient: ModelClient,
  subject: AnalysisSubject,
): Promise<AnalysisOutcome> {
  const qualityProblem = await findPhotoQualityProblem(subject.media);
  if (qualityProblem)
    return { recognised: false, unrecognisedReason: qualityProblem, modelName: null };

  const rubrics = selectRubricNames(subject.scan.component, subject.bike).map(formatRubric);
  return requestDiagnosis(modelClient, subject, {
    instructions: [PHOTO_INSTRUCTIONS, ...rubrics].join('\n\n'),
    data: { wheelPosition: subject.scan.wheelPosition },
    jpegImage: subject.media,
  });
}
