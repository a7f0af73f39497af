import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from './native/check-android-project';
import { checkIosProject } from './native/check-ios-project';
import { prebuildProjects } from './native/prebuild-projects';
import { exportProductionApp } from './production-modules';
import { runScript } from './run-command';

const APP_HOST = 'app.example.com';

runScript(async () => {
  const scratchDirectory = mkdtempSync(path.join(tmpdir(), 'lugline-prebuild-'));
  try {
    await prebuildProjects(scratchDirectory, APP_HOST);
    checkIosProject(scratchDirectory, APP_HOST);
    await checkAndroidProject(scratchDirectory, APP_HOST);
  } finally {
    rmSync(scratchDirectory, { recursive: true });
  }
  await exportProductionApp('ios');
  await exportProductionApp('android');
});
