import type { ModelClient } from '../../../infrastructure/model-client.js';
import type { AnalysisOutcome, AnalysisSubject } from '../analysis.types.js';
import { requestDiagnosis } from '../request-diagnosis.js';
import { isNearSilent } from './acoustic-features.js';
import { convertToWav } from './audio-pool.js';
import { selectCandidateCauses } from './candidate-causes.js';
import { limitFeatureOnlyDiagnosis } from './feature-only-diagnosis.js';

const NEAR_SILENCE_REASON =
  'The recording is almost silent. Hold the phone closer to the noise, keep the microphone uncovered and record again.';

const SOUND_INSTRUCTIONS = `You are an experienced e-bike mechanic. A rider has recorded a noise and wants to know its probable causes and whether the bike is safe to ride. "component" is the area that the rider suspects, and "noiseCondition" is when the noise happens.

"acousticFeatures" were measured from the recording:
- soundPattern: periodic_clicks (short sounds in a rhythm), irregular_clicks (knocks or rattles without one), tonal (a squeal, whine or hum) or broadband (grinding, rubbing or hiss, but also plain wind or road noise).
- impulseRateHz: clicks per second. dominantFrequencyHz: the pitch of the strongest tone, or of the clicks' ring.
- levelDbfs: the recording level. It depends on the phone and its distance, so it says nothing about severity.
- envelope: loudness from start to end, 0 to 1.

"candidateCauses" fit this bike, area, condition and pattern, the best fit first. Each has the safetyRisk that applies if it is the cause, and a check that tells it from the others. matchesRate means that the click rate fits at riding speed; the rider may have turned the bike by hand, so it is only a hint.

Report the 1 to 3 most probable causes as issues, and tie each explanation to what was measured or reported. Choose from the candidates unless the evidence points elsewhere. Turn their checks into action items. A sound does not show wear, so let wearScore express how serious the most probable cause is. If a less probable cause would be unsafe, say how to rule it out before riding.`;

const ATTACHED_AUDIO_INSTRUCTIONS = `The recording is attached. Trust what you hear over the measurements. It is not recognised if it holds no bicycle sound, such as only speech, music, wind or traffic.`;

const FEATURE_ONLY_INSTRUCTIONS = `You have not heard the recording, so never write as if you had, and set recognised to true. No cause has high confidence. A brake or motor noise is at least "caution".`;

export async function diagnoseAudio(
  modelClient: ModelClient,
  subject: AnalysisSubject,
): Promise<AnalysisOutcome> {
  const { acousticFeatures, noiseCondition } = subject.scan;
  if (!acousticFeatures) throw new Error('A scan of kind audio must have acousticFeatures');
  if (isNearSilent(acousticFeatures))
    return { recognised: false, unrecognisedReason: NEAR_SILENCE_REASON, modelName: null };

  const wavAudio = modelClient.acceptsAudio ? await convertToWav(subject.media) : undefined;
  const outcome = await requestDiagnosis(modelClient, subject, {
    instructions: `${SOUND_INSTRUCTIONS}\n\n${wavAudio ? ATTACHED_AUDIO_INSTRUCTIONS : FEATURE_ONLY_INSTRUCTIONS}`,
    data: {
      noiseCondition: noiseCondition ?? 'unknown',
      acousticFeatures,
      candidateCauses: selectCandidateCauses(subject, acousticFeatures),
    },
    wavAudio,
  });

  if (wavAudio || !outcome.recognised) return outcome;
  return { ...outcome, diagnosis: limitFeatureOnlyDiagnosis(outcome.diagnosis, subject.scan) };
}
