import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const DEFAULT_DELAY_MS = 250;

export function useDebouncedValue<Value>(value: Value, delayMs = DEFAULT_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);

  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [value, scheduleUpdate]);

  return debouncedValue;
}
