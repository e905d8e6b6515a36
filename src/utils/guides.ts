import type { Guide } from '@/types/api';

/** True for the guide that lists emergency actions instead of a repair. */
export function isDamagedBatteryGuide(guide: Guide): boolean {
  return guide.procedureId === 'damaged_battery';
}

/** "45 min", "1 h", "1 h 15 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
