import { useEffect, useState } from 'react';
import { useActiveSession } from './useActiveSession';
import { useIsOnline } from './useDeviceState';

const ANALYSIS_TIMEOUT_MS = 45_000;

interface AnalysisTimeout {
  isTimedOut: boolean;
  /** Resends an unsent upload or polls again, and restarts the timeout. */
  retryAnalysis: () => void;
}

/** The timeout starts on mount and on reconnection. It does not run offline. */
export function useAnalysisTimeout(): AnalysisTimeout {
  const { syncNow } = useActiveSession();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [isTimedOut, setIsTimedOut] = useState(false);

  useEffect(() => {
    if (!isOnline) return;
    const timer = setTimeout(() => setIsTimedOut(true), ANALYSIS_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setIsTimedOut(false);
    };
  }, [isOnline, attemptCount]);

  function retryAnalysis(): void {
    setAttemptCount(attemptCount + 1);
    syncNow();
  }

  return { isTimedOut, retryAnalysis };
}
