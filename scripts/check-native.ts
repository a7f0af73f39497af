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
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'lugline-prebuild-'));
  try {
    await prebuildProjects(temporaryDirectory, APP_HOST);
    checkIosProject(temporaryDirectory, APP_HOST);
    await checkAndroidProject(temporaryDirectory, APP_HOST);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
  await exportProductionApp('ios');
  await exportProductionApp('android');
});
