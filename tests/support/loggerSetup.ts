import { vi } from 'vitest';

// A test file cannot do this itself, because the next setup file imports the backend first.
vi.mock('firebase-functions/logger', { spy: true });
