import { startTransition, useEffect, useState } from 'react';

const REST_MS = 100;

/** The value a moment after it changed. Work that follows it cannot delay the frame that answers the pedal. */
export function useRested<Value extends string | number>(value: Value): Value {
  const [rested, setRested] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setRested(value)), REST_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return rested;
}
