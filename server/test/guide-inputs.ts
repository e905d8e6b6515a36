import type { BikeConfiguration, GuideInput } from '../src/modules/guides/guides.types.js';

/** A "watch" chain scan of a mid-drive bike with disc brakes, unless overridden. */
export function createGuideInput(
  overrides: Partial<Omit<GuideInput, 'bike'>> & { bike?: Partial<BikeConfiguration> } = {},
): GuideInput {
  return {
    component: 'chain',
    wheelPosition: null,
    wearLevel: 'watch',
    safetyRisk: 'safe',
    procedureId: null,
    note: null,
    issues: [{ title: 'Dry chain', explanation: 'The rollers show no lubricant.' }],
    actionItems: [{ text: 'Service the part.', urgency: 'service_soon' }],
    ...overrides,
    bike: { motorPosition: 'mid', brakeType: 'disc', driveType: 'chain', ...overrides.bike },
  };
}
