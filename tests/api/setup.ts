import { beforeAll, beforeEach } from 'vitest';
import { backend } from '../support/backend';

beforeAll(() => backend.start());
beforeEach(() => backend.reset());
