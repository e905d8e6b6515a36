export const CHAIN_METHOD_OPTIONS = [
  { value: 'chain_checker', label: 'Chain checker' },
  { value: 'chain_ruler', label: 'Ruler' },
] as const;

export const PAD_METHOD_OPTIONS = [
  { value: 'pad_lining', label: 'Lining only' },
  { value: 'pad_with_plate', label: 'With plate' },
] as const;
