import { expect, test } from 'vitest';
import { assertProductionModules } from './production-modules';

test('rejects a build that contains a stand-in', () => {
  expect(() => assertProductionModules('web', ['/domain/calls.ts', '/dev/app/DevApp.ts'])).toThrow(
    '/dev/app/DevApp.ts',
  );
});

test('rejects a module list in an unknown format', () => {
  expect(() => assertProductionModules('web', ['file:///project/domain/calls.ts'])).toThrow(
    'no path under domain/',
  );
});
