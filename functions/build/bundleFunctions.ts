import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { context } from 'esbuild';

export const FUNCTIONS_DIRECTORY = path.resolve(__dirname, '..');

/** The Cloud Functions runtime and the emulator load these from node_modules. */
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'];

export interface BundleOptions {
  entryPoint: string;
  /** The Firebase CLI needs it inside the repository, to resolve the external packages. */
  outputDirectory: string;
  /** Rebuilds after each source change until `dispose` is called. */
  watch?: boolean;
}

export interface FunctionsBundle {
  dispose(): Promise<void>;
}

async function getInstalledVersion(packageName: string): Promise<string> {
  const manifestPath = path.join(
    FUNCTIONS_DIRECTORY,
    '../node_modules',
    packageName,
    'package.json',
  );
  const { version } = JSON.parse(await readFile(manifestPath, 'utf8')) as { version: string };
  return version;
}

/** Pins the external packages to the versions that the tests ran against. */
async function writeManifest(outputDirectory: string): Promise<void> {
  const dependencies: Record<string, string> = {};
  for (const packageName of EXTERNAL_PACKAGES) {
    dependencies[packageName] = await getInstalledVersion(packageName);
  }
  const manifest = {
    name: 'snaptill-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}

/** Writes a deployable functions directory: index.js and package.json. */
export async function bundleFunctions(options: BundleOptions): Promise<FunctionsBundle> {
  await writeManifest(options.outputDirectory);
  const buildContext = await context({
    entryPoints: [options.entryPoint],
    outfile: path.join(options.outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: EXTERNAL_PACKAGES,
    logLevel: 'warning',
  });
  const dispose = (): Promise<void> => buildContext.dispose();

  try {
    await buildContext.rebuild();
  } catch (error) {
    await dispose();
    throw error;
  }
  await (options.watch ? buildContext.watch() : dispose());
  return { dispose };
}

export function bundleProductionFunctions(outputDirectory: string): Promise<FunctionsBundle> {
  const entryPoint = path.join(FUNCTIONS_DIRECTORY, 'src/index.ts');
  return bundleFunctions({ entryPoint, outputDirectory });
}
