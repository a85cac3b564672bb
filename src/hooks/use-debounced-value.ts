import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const scheduleUpdate = useMemo(() => debounce(setDebouncedValue, DEBOUNCE_DELAY_MS), []);

  useEffect(() => {
    scheduleUpdate(value);
    return scheduleUpdate.cancel;
  }, [value, scheduleUpdate]);

  return debouncedValue;
}
