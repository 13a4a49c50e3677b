import type { ParseKeys, TFunction } from 'i18next';

/** Translates the `code` of an ApiError; anything else gets the general message. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const code = error instanceof Error && 'code' in error ? String(error.code) : 'internal';
  return t([`errors.${code}` as ParseKeys, 'errors.internal']);
}

/** Schemas use keys under `validation` as their messages. */
export function getValidationMessage(
  t: TFunction,
  message: string | undefined,
): string | undefined {
  if (message === undefined) return undefined;
  return t([`validation.${message}` as ParseKeys, 'errors.invalid_request']);
}
