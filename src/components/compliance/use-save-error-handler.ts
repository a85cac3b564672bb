import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { showToast } from '@/components/ui';
import { getSpecificErrorMessage } from '@/utils/error-message';
import { applyServerErrors } from '@/utils/form-errors';

/** The handler shows an error in `form`, or as a toast if its sheet closed during the request. */
export function useSaveErrorHandler<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): (error: unknown) => void {
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (error) => {
    if (isMountedRef.current) applyServerErrors(error, form);
    else showToast(getSpecificErrorMessage(error), 'error');
  };
}
