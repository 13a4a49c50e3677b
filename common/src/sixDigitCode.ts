import { z } from 'zod';
import { normalizeDigits } from './text';

export const CODE_LENGTH = 6;

/** A verification or check-in code as people type it: with spaces, or in another script. */
export const sixDigitCodeSchema = z
  .string()
  .overwrite((text) => normalizeDigits(text).replace(/\s/g, ''))
  .length(CODE_LENGTH, 'sixDigits')
  .regex(/^\d+$/, 'sixDigits');
