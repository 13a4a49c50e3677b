import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/runner/childProcess';
import { startModelServer } from '../support/modelServer';
import {
  buildProductionFunctions,
  exportProductionApp,
  WEB_BUILD_DIRECTORY,
} from '../support/productionBuild';
import { findFreeAddresses, runTool, serveWebBuild, startTestStack } from '../support/stack';

/** Builds both production entry points from settings alone, inspects them and runs the main flow. */
export async function runProductionSuite() {
  const addresses = await findFreeAddresses();
  await buildProductionFunctions();
  await exportProductionApp(addresses);
  const areBundlesValid = await runTool('vitest', ['run', '--project', 'production']);

  const modelServer = await startModelServer();
  const functionsEntry = path.join(ROOT_DIRECTORY, 'backend/src/index.ts');
  const { emulators } = await startTestStack({
    addresses,
    functionsEntry,
    variables: modelServer.settings,
  });
  serveWebBuild(WEB_BUILD_DIRECTORY, addresses);
  const hasFlowPassed = await runTool('playwright', ['test', '--grep', '@production']);
  await emulators.stop();
  return areBundlesValid && hasFlowPassed;
}
