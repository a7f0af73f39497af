import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectConfiguration } from 'vitest/config';

function listTestFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.test.ts'))
    .map((fileName) => `${directory}/${fileName}`);
}

function hasModuleMock(filePath: string): boolean {
  return readFileSync(filePath, 'utf8').includes('vi.mock(');
}

/**
 * Importing takes longer than most files' tests, so the files in a worker share their modules. A
 * file that mocks a module gets a worker of its own.
 */
function createProjects(
  name: string,
  directories: string[],
  timeoutMs: number,
): TestProjectConfiguration[] {
  const filePaths = directories.flatMap(listTestFiles);
  return [false, true].map((isolate) => ({
    extends: true,
    test: {
      name: isolate ? `${name}-isolated` : name,
      include: filePaths.filter((filePath) => hasModuleMock(filePath) === isolate),
      isolate,
      setupFiles: ['test/support/seed-property-tests.ts'],
      testTimeout: timeoutMs,
      hookTimeout: timeoutMs,
    },
  }));
}

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    // The default leaves one of two cores idle.
    maxWorkers: 2,
    projects: [
      ...createProjects(
        'unit',
        ['domain', 'src', 'functions', 'dev', 'scripts', 'test/unit'],
        60_000,
      ),
      ...createProjects('emulator', ['test/rules', 'test/functions'], 90_000),
    ],
  },
});
