import { build } from 'esbuild';
import { expect, test } from 'vitest';

const { metafile } = await build({
  entryPoints: ['index.ts'],
  bundle: true,
  packages: 'external',
  resolveExtensions: ['.web.tsx', '.web.ts', '.tsx', '.ts'],
  loader: { '.css': 'empty', '.png': 'empty' },
  metafile: true,
  write: false,
});

/** Returns the files and packages that a browser loads before Welcome. */
function listFirstLoadModules() {
  const modulePaths = new Set(['index.ts']);
  for (const modulePath of modulePaths) {
    for (const { path, kind } of metafile.inputs[modulePath]?.imports ?? []) {
      if (kind !== 'dynamic-import') modulePaths.add(path);
    }
  }
  return [...modulePaths];
}

test('the sign-in form and its client are in the first download', () => {
  expect(listFirstLoadModules()).toEqual(
    expect.arrayContaining(['app/entry/SignInScreen.tsx', 'firebase/auth']),
  );
});

test.each([
  '@sentry/react-native',
  '@shopify/flash-list',
  'decimal.js',
  'firebase/firestore',
  'libphonenumber-js',
  'react-hook-form',
  'zod',
])('%s is not in the first download', (packageName) => {
  expect(listFirstLoadModules().filter((path) => path.startsWith(packageName))).toEqual([]);
});
