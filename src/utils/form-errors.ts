import has from 'lodash/has';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from './api-error';
import { getErrorMessage, getFieldErrorMessage } from './error-message';

function isFormField<Values extends FieldValues>(
  values: Values,
  name: string,
): name is FieldPath<Values> {
  return has(values, name);
}

/**
 * Sets each of the server's field errors on the form field of the same name. Any other error goes
 * to `formState.errors.root.server`.
 */
export function applyServerErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
): void {
  const values = form.getValues();
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  let hasRootError = fieldErrors.length === 0;

  // Each error takes the focus, so the first field is set last.
  for (const fieldError of [...fieldErrors].reverse()) {
    const { field, code } = fieldError;
    if (isFormField(values, field)) {
      form.setError(
        field,
        { type: code, message: getFieldErrorMessage(fieldError) },
        { shouldFocus: true },
      );
    } else {
      hasRootError = true;
    }
  }
  if (hasRootError) form.setError('root.server', { message: getErrorMessage(error) });
}
