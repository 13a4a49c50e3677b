import { backendSettingsSchema } from '@carrel/backend/settings';
import { parseSettings } from '@carrel/common/settings';
import { expect, test } from 'vitest';
import { getStackAddresses } from '../../dev/addresses';
import { getBackendVariables } from '../../dev/runner/environment';

const VARIABLES = getBackendVariables(getStackAddresses(8100));

test('names a missing setting', () => {
  expect(() => parseSettings(backendSettingsSchema, { ...VARIABLES, SMTP_URL: '' })).toThrow(
    'Setting SMTP_URL is missing.',
  );
});

test('refuses a minimum age below 13', () => {
  expect(() => parseSettings(backendSettingsSchema, { ...VARIABLES, MINIMUM_AGE: '12' })).toThrow(
    'Setting MINIMUM_AGE is invalid',
  );
});
