import { CODE_LENGTH } from '@carrel/common/sixDigitCode';
import { randomInt } from 'node:crypto';

export function generateSixDigitCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}
