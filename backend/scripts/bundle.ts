import { context, type BuildContext } from 'esbuild';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const BACKEND_DIRECTORY = path.resolve(import.meta.dirname, '..');

async function readRegistryDependencies(): Promise<Record<string, string>> {
  const manifestText = await readFile(path.join(BACKEND_DIRECTORY, 'package.json'), 'utf8');
  const { dependencies } = JSON.parse(manifestText) as { dependencies: Record<string, string> };
  return Object.fromEntries(
    Object.entries(dependencies).filter(([name]) => !name.startsWith('@carrel/')),
  );
}

/** Prepares a self-contained functions directory: workspace code inlined, registry packages external. */
export async function createBundler(
  entryPath: string,
  outputDirectory: string,
): Promise<BuildContext> {
  const dependencies = await readRegistryDependencies();
  const manifest = {
    name: 'carrel-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  return context({
    entryPoints: { index: entryPath },
    outdir: outputDirectory,
    bundle: true,
    // Dynamic imports become separate files, which a cold start does not parse.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}
