import { context } from 'esbuild';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import rootPackage from '@/package.json';

interface FunctionsBundle {
  modulePaths: string[];
  stop: () => Promise<void>;
}

const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions'] as const;
const DATA_DIRECTORY = 'data';

export async function bundleFunctions(
  entryPath: string,
  outputDirectory: string,
  shouldWatch: boolean = false,
): Promise<FunctionsBundle> {
  await rm(path.join(outputDirectory, DATA_DIRECTORY), { recursive: true, force: true });
  const bundler = await context({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...EXTERNAL_PACKAGES],
    // Inlined as JavaScript, the ZIP table and the borders take 35 MB more memory to load.
    loader: { '.json': 'copy' },
    assetNames: `${DATA_DIRECTORY}/[name]-[hash]`,
    metafile: true,
  });
  const { metafile } = await bundler.rebuild();
  const dependencies = Object.fromEntries(
    EXTERNAL_PACKAGES.map((name) => [name, rootPackage.dependencies[name]]),
  );
  const manifest = {
    name: 'lugline-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies,
  };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  await (shouldWatch ? bundler.watch() : bundler.dispose());
  return { modulePaths: Object.keys(metafile.inputs), stop: () => bundler.dispose() };
}
