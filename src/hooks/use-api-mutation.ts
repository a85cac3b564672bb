import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import { getSpecificErrorMessage } from '@/utils/error-message';

interface ApiMutationOptions<Data, Variables> extends Omit<
  UseMutationOptions<Data, Error, Variables>,
  'onError'
> {
  /** Selects the toast's wording. */
  action?: 'save' | 'delete' | 'acknowledge' | 'sendCommand';
}

/**
 * `useMutation` for a component that shows the error itself. If that component unmounts during the
 * request, its state and its `mutate` callbacks are dropped, so the error is shown as a toast.
 */
export function useApiMutation<Data, Variables>({
  action = 'save',
  ...options
}: ApiMutationOptions<Data, Variables>) {
  const { t } = useTranslation();
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useMutation({
    ...options,
    onError(error) {
      if (isMountedRef.current) return;
      showToast(t(`actionErrors.${action}`, { reason: getSpecificErrorMessage(error) }), 'error');
    },
  });
}
