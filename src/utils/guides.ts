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

/** Responses can arrive out of order: the higher version wins, and within it each step's later change. */
export function mergeGuides(cachedGuide: Guide | null | undefined, receivedGuide: Guide): Guide {
  if (!cachedGuide) return receivedGuide;
  if (cachedGuide.version > receivedGuide.version) return cachedGuide;

  const steps = receivedGuide.steps.map((step) => {
    const cachedStep = cachedGuide.steps.find(({ id }) => id === step.id);
    return cachedStep?.updatedAt && cachedStep.updatedAt > (step.updatedAt ?? '')
      ? cachedStep
      : step;
  });
  return { ...receivedGuide, steps };
}
