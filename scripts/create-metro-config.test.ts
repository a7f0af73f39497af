import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';

test("the app's settings are part of Metro's cache key", () => {
  const cacheVersion = execFileSync(
    process.execPath,
    ['--print', "require('./metro.config').cacheVersion"],
    {
      env: { ...process.env, EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-other-project' },
      encoding: 'utf8',
    },
  );
  expect(cacheVersion).toContain('demo-other-project');
});
