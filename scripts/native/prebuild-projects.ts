import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from '../run-command';

/** Prebuild rewrites these, so they are copied. */
const COPIED_FILES = ['app.config.js', 'package.json'];
const LINKED_DIRECTORIES = ['app', 'assets', 'node_modules', 'scripts', 'src'];

/** Generates the `ios` and `android` projects in `projectDirectory`. It needs neither SDK. */
export async function prebuildProjects(projectDirectory: string, appHost: string): Promise<void> {
  for (const name of COPIED_FILES) cpSync(name, path.join(projectDirectory, name));
  for (const name of LINKED_DIRECTORIES)
    symlinkSync(path.resolve(name), path.join(projectDirectory, name), 'junction');
  await runExpo(['prebuild', projectDirectory, '--no-install'], {
    EXPO_NO_GIT_STATUS: '1',
    EXPO_PUBLIC_APP_URL: `https://${appHost}`,
  });
}
