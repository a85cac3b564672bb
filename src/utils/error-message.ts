import { i18n } from '@/i18n';
import type { FieldError } from '@/types/api';

import { ApiError } from './api-error';

/** Words any error for the user. The server's `message` is technical and is never shown. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof ApiError ? error.code : 'unknown';
  return i18n.t(`errors.${code}`, { defaultValue: i18n.t('errors.unknown') });
}

export function getFieldErrorMessage({ field, code }: FieldError): string {
  const keys = [`fieldErrors.${code}_${field}`, `fieldErrors.${code}`];
  return i18n.t(keys, { defaultValue: i18n.t('fieldErrors.unknown') });
}

/** For a request without a form: prefers the first field error to the general message. */
export function getSpecificErrorMessage(error: unknown): string {
  const fieldError = error instanceof ApiError ? error.fieldErrors.at(0) : undefined;
  return fieldError ? getFieldErrorMessage(fieldError) : getErrorMessage(error);
}
