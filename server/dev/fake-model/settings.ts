import { z } from 'zod';

export const SCENARIOS = [
  'automatic',
  'good',
  'watch',
  'danger',
  'unsafe',
  'danger_with_safe',
  'unrecognised',
  'slow',
  'server_error',
] as const;

export const fakeModelSettingsSchema = z.object({
  scenario: z.enum(SCENARIOS),
  wearScore: z.int().min(0).max(100).optional(),
  delayMs: z.int().min(0).optional(),
});

export type FakeModelSettings = z.infer<typeof fakeModelSettingsSchema>;
