import { useState } from 'react';

/** Keeps a screen's data during its exit transition, after the store has dropped it. */
export function useLastDefined<Value extends object>(value: Value | null | undefined) {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
