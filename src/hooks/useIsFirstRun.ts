import { useBikes } from './useBikes';
import { usePreferences } from './usePreferences';

/** True for an account without bikes, until the rider adds one or skips the form. */
export function useIsFirstRun(): boolean {
  const [{ isFirstRunComplete }] = usePreferences();
  const bikes = useBikes().data;
  // Sign-up stores false, so that a new rider does not see the tabs while the empty list loads.
  if (!bikes) return isFirstRunComplete === false;
  return bikes.length === 0 && !isFirstRunComplete;
}
