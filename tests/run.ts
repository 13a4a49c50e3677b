import path from 'node:path';
import { DEV_FUNCTIONS_ENTRY } from '../dev/runner/emulators';
import { runCommand } from '../dev/runner/shutdown';
import { runProductionSuite } from './production/runProductionSuite';
import { exportDevApp, runTool, serveWebBuild, startTestStack } from './support/stack';

const SOAK_FUNCTIONS_ENTRY = path.join(import.meta.dirname, 'soak/functions.ts');

async function runEmulatorSuite(name: string, filters: string[], functionsEntry?: string) {
  const { emulators } = await startTestStack({ functionsEntry });
  const hasPassed = await runTool('vitest', ['run', '--project', name, ...filters]);
  await emulators.stop();
  return hasPassed;
}

async function runBrowserSuite(filters: string[]) {
  await exportDevApp();
  const { addresses, emulators } = await startTestStack({ functionsEntry: DEV_FUNCTIONS_ENTRY });
  serveWebBuild('dev/dist', addresses);
  const hasPassed = await runTool('playwright', ['test', ...filters]);
  await emulators.stop();
  return hasPassed;
}

const SUITES: Record<string, (filters: string[]) => Promise<boolean>> = {
  unit: (filters) => runTool('vitest', ['run', '--project', 'unit', ...filters]),
  rules: (filters) => runEmulatorSuite('rules', filters),
  api: (filters) => runEmulatorSuite('api', filters),
  native: (filters) => runTool('jest', filters),
  e2e: runBrowserSuite,
  soak: (filters) => runEmulatorSuite('soak', filters, SOAK_FUNCTIONS_ENTRY),
  production: runProductionSuite,
};

/** Usage: `npm test -- [suite [arguments for its runner]]`. */
async function runSuites() {
  const [selectedSuite, ...filters] = process.argv.slice(2);
  if (selectedSuite && !(selectedSuite in SUITES)) {
    throw new Error(
      `Unknown suite "${selectedSuite}". Expected one of: ${Object.keys(SUITES).join(', ')}.`,
    );
  }
  const failedSuites = [];
  for (const name of selectedSuite ? [selectedSuite] : Object.keys(SUITES)) {
    console.log(`\nRunning suite "${name}"`);
    if (!(await SUITES[name](filters))) failedSuites.push(name);
  }
  if (failedSuites.length > 0) throw new Error(`Failed suites: ${failedSuites.join(', ')}.`);
  console.log(`\nSuites: ${selectedSuite ? 1 : Object.keys(SUITES).length} passed, 0 failed`);
  return 0;
}

runCommand(runSuites, 1);
