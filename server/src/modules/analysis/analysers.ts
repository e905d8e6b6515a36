import type { ScanKind } from '../scans/scans.schemas.js';
import type { Analyser } from './analysis.types.js';
import { prepareAudio } from './audio/audio-pool.js';
import { diagnoseAudio } from './audio/diagnose-audio.js';
import { diagnosePhoto } from './photo/diagnose-photo.js';
import { preparePhoto } from './photo/prepare-photo.js';

const ANALYSERS: Partial<Record<ScanKind, Analyser>> = {
  photo: { prepareMedia: preparePhoto, diagnose: diagnosePhoto },
  audio: { prepareMedia: prepareAudio, diagnose: diagnoseAudio },
};

export function getAnalyser(kind: ScanKind): Analyser {
  const analyser = ANALYSERS[kind];
  if (!analyser) throw new Error(`A scan of kind ${kind} has no analyser`);
  return analyser;
}
