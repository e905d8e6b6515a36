/** Tools that several steps use. A guide lists each name once, so the spelling must be shared. */
export const TOOLS = {
  axleSpanner: 'Spanner, if the axle has nuts',
  brush: 'Stiff brush',
  chainChecker: 'Chain checker or steel ruler',
  cloths: 'Clean cloths',
  gloves: 'Clean gloves',
  hexKeys: 'Hex keys',
  light: 'Bright light',
  pump: 'Pump with a gauge',
  rotorTool: 'Torx key or lockring tool to fit the rotor',
  tireLevers: 'Plastic tire levers',
  torqueWrench: 'Torque wrench',
  vernierCaliper: 'Vernier caliper',
} as const;

export const SUPPLIES = {
  alcohol: 'Isopropyl alcohol',
  chainLubricant: 'Chain lubricant',
  degreaser: 'Bike degreaser',
  grease: 'Bike grease',
} as const;
