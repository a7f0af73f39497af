import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './run-command';

const TOOLING_MODULE_PATTERN = /^\/?(dev|test|bench|scripts)\//;

/** Throws unless `modulePaths`, relative to the project root, holds product code and no tooling. */
export function assertProductionModules(buildName: string, modulePaths: string[]): void {
  if (!modulePaths.some((modulePath) => /^\/?domain\//.test(modulePath))) {
    throw new Error(`The module list of the ${buildName} build has no path under domain/.`);
  }
  const toolingPaths = modulePaths.filter((modulePath) => TOOLING_MODULE_PATTERN.test(modulePath));
  if (toolingPaths.length > 0)
    throw new Error(`The ${buildName} build contains ${toolingPaths.join(', ')}.`);
  console.log(
    `${buildName}: ${modulePaths.length} modules, none from dev/, test/, bench/ or scripts/`,
  );
}

/** Exports the production entry and checks its modules, as listed by source maps that are then deleted. */
export async function exportProductionApp(platform: 'web' | 'ios' | 'android'): Promise<void> {
  const outputDirectory = path.join('build', platform);
  // Hermes ships no compiler for Arm Linux, and the store build compiles its own bytecode.
  await runExpo([
    'export',
    '-p',
    platform,
    '--source-maps',
    'external',
    '--no-bytecode',
    '--output-dir',
    outputDirectory,
  ]);
  const mapPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.js.map'))
    .map((filePath) => path.join(outputDirectory, filePath));
  const modulePaths = mapPaths.flatMap(
    (mapPath) => (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources,
  );
  for (const mapPath of mapPaths) rmSync(mapPath);
  assertProductionModules(platform, modulePaths);
}
