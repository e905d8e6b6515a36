import type { Confidence, SafetyRisk, ServiceAction, Urgency, WearLevel } from '@/types/api';

export const WEAR_LEVEL_LABELS: Record<WearLevel, string> = {
  good: 'Good',
  watch: 'Watch',
  danger: 'Danger',
};

export const SAFETY_RISK_LABELS: Record<SafetyRisk, string> = {
  safe: 'Safe',
  caution: 'Ride with caution',
  unsafe: 'Do not ride',
};

export const URGENCY_LABELS: Record<Urgency, string> = {
  keep_riding: 'Keep riding',
  monitor: 'Monitor',
  service_soon: 'Service soon',
  replace_now: 'Replace now',
};

export const CONFIDENCE_LABELS: Record<Confidence, string> = {
  high: 'Very likely',
  medium: 'Likely',
  low: 'Possible',
};

export const SERVICE_ACTION_LABELS: Record<ServiceAction, string> = {
  replaced: 'Replaced',
  serviced: 'Serviced',
  shop_checked: 'Checked by a shop',
};

export const WHEEL_OPTIONS = [
  { value: 'front', label: 'Front' },
  { value: 'rear', label: 'Rear' },
] as const;
