import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/services';

const MAP_LOAD_TIMEOUT_MS = 15_000;

interface MapLoadStatus {
  isUnavailable: boolean;
  /** Changes with each retry, for use as the map's `key`. */
  attemptCount: number;
  handleLoad: () => void;
  handleError: (error: Error) => void;
  retryLoad: () => void;
}

/** A map that timed out stays mounted and recovers if it loads later; an error needs a retry. */
export function useMapLoadStatus(isMounted: boolean): MapLoadStatus {
  const { crashReporter } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'timedOut' | 'failed'>('loading');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    if (!isMounted || status !== 'loading') {
      return undefined;
    }
    const timer = setTimeout(() => setStatus('timedOut'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isMounted, status]);

  const handleLoad = useCallback(
    () => setStatus((current) => (current === 'failed' ? current : 'loaded')),
    [],
  );
  const handleError = useCallback(
    (error: Error) => {
      crashReporter.reportError(error);
      setStatus('failed');
    },
    [crashReporter],
  );

  function retryLoad(): void {
    setAttemptCount(attemptCount + 1);
    setStatus('loading');
  }

  const isUnavailable = status === 'timedOut' || status === 'failed';
  return { isUnavailable, attemptCount, handleLoad, handleError, retryLoad };
}
