import { parseSettings } from '@carrel/common/settings';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { backendSettingsSchema, modelSettingsSchema, SECRET_NAMES } from '../src/settings';

// Runs before a deploy, which would otherwise succeed and leave every function failing.
const variables = parseEnv(readFileSync(path.resolve(import.meta.dirname, '../.env'), 'utf8'));

const misplacedSecretName = SECRET_NAMES.find((name) => name in variables);
if (misplacedSecretName)
  throw new Error(`Setting ${misplacedSecretName} is a secret and must not be in backend/.env.`);

const fields = Object.entries({ ...backendSettingsSchema.shape, ...modelSettingsSchema.shape });
const plainFields = fields.filter(([name]) => !SECRET_NAMES.includes(name));
parseSettings(z.object(Object.fromEntries(plainFields)), { ...variables });
