import { z } from 'zod';

const soundPatternSchema = z
  .enum(['periodic_clicks', 'irregular_clicks', 'tonal', 'broadband'])
  .meta({ id: 'SoundPattern' });

export const acousticFeaturesSchema = z
  .object({
    levelDbfs: z.number(),
    soundPattern: soundPatternSchema,
    impulseRateHz: z.number().nullable(),
    dominantFrequencyHz: z.number().nullable(),
    envelope: z.array(z.number()).meta({ description: '48 amplitudes from 0 to 1' }),
  })
  .meta({ id: 'AcousticFeatures' });

export type SoundPattern = z.infer<typeof soundPatternSchema>;
export type AcousticFeatures = z.infer<typeof acousticFeaturesSchema>;
