import { useState } from 'react';

/** The value, or the last one that was not null, so that a closing sheet keeps its content. */
export function useLastValue<Value>(value: Value | null): Value | null {
  const [last, setLast] = useState(value);
  if (value !== null && value !== last) setLast(value);
  return value ?? last;
}
