import { createHmac, timingSafeEqual } from 'node:crypto';
import type { BackendSettings } from '../settings';

/** HMAC-SHA256 in hex. `purpose` keeps equal values in different features from sharing a hash. */
export function createKeyedHash(settings: BackendSettings, purpose: string, value: string): string {
  return createHmac('sha256', settings.HASH_KEY).update(`${purpose}:${value}`).digest('hex');
}

export function areSecretsEqual(actual: string, expected: string): boolean {
  const actualBytes = Buffer.from(actual);
  const expectedBytes = Buffer.from(expected);
  return actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
}
