import { useBikes } from './useBikes';
import { usePreferences } from './usePreferences';

/** True for an account without bikes, until the rider adds one or skips the form. */
export function useIsFirstRun(): boolean {
  const [{ isFirstRunComplete }] = usePreferences();
  const bikes = useBikes().data;
  return bikes?.length === 0 && !isFirstRunComplete;
}
