const { transformSync } = require('esbuild');

/** A Jest transformer for TypeScript, JSX and ES modules. */
module.exports = {
  process: (sourceText, sourcePath, { config }) =>
    transformSync(sourceText, {
      sourcefile: sourcePath,
      sourcemap: true,
      loader: sourcePath.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      jsxImportSource: sourcePath.includes('node_modules') ? 'react' : 'nativewind',
      define: { 'process.env.EXPO_OS': JSON.stringify(config.haste.defaultPlatform) },
      supported: { 'dynamic-import': false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
};
