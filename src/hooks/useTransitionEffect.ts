import { useEffect, useEffectEvent, useRef } from 'react';

/** Calls `onTransition` after each change of `value`, but not for its initial value. */
export function useTransitionEffect<Value>(
  value: Value,
  onTransition: (previousValue: Value) => void,
): void {
  const previousValueRef = useRef(value);
  const handleTransition = useEffectEvent(onTransition);

  useEffect(() => {
    if (previousValueRef.current !== value) handleTransition(previousValueRef.current);
    previousValueRef.current = value;
  }, [value]);
}
