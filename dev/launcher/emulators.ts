import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import devConfig from '@/firebase.dev.json';
import { bundleFunctions } from '@/scripts/bundle-functions';
import { LOCAL_PROJECT_ID, LOOPBACK_HOST, type LocalPorts } from '../local-project';

interface EmulatorOptions {
  ports: LocalPorts;
  /** The interface that the Auth, Firestore and Functions emulators listen on. */
  listenHost?: string;
  /** Data is imported from here at start and exported here at stop. */
  dataDirectory?: string;
  shouldWatchFunctions?: boolean;
  onLogLine?: (line: string) => void;
}

interface Emulators {
  stop: () => Promise<void>;
}

const READY_MESSAGE = 'All emulators ready';

function createEmulatorConfig(
  ports: LocalPorts,
  listenHost: string,
  functionsDirectory: string,
): object {
  const internalEmulators = (['hub', 'logging', 'eventarc', 'tasks'] as const).map((name) => [
    name,
    { host: LOOPBACK_HOST, port: ports[name] },
  ]);
  return {
    ...devConfig,
    functions: { ...devConfig.functions, source: functionsDirectory },
    emulators: {
      ...devConfig.emulators,
      ...Object.fromEntries(internalEmulators),
      auth: { host: listenHost, port: ports.auth },
      firestore: { host: listenHost, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host: listenHost, port: ports.functions },
    },
  };
}

/** Bundles the functions' dev entry and starts the emulators through the Firebase CLI. */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const {
    ports,
    listenHost = LOOPBACK_HOST,
    dataDirectory,
    shouldWatchFunctions = false,
  } = options;
  const functionsDirectory = `${devConfig.functions.source}/${ports.web}`;
  const runDirectory = path.resolve('build/emulators', String(ports.web));
  const logPath = path.join(runDirectory, 'emulators.log');
  // The CLI refuses paths outside its config's directory, so this copy goes in the project root.
  const configPath = path.resolve(`.firebase.${ports.web}.json`);
  await mkdir(runDirectory, { recursive: true });
  const bundler = await bundleFunctions(
    'dev/functions/index.ts',
    functionsDirectory,
    shouldWatchFunctions,
  );
  await writeFile(
    configPath,
    JSON.stringify(createEmulatorConfig(ports, listenHost, functionsDirectory)),
  );

  const dataArguments = dataDirectory ? ['--import', dataDirectory, '--export-on-exit'] : [];
  const child = spawn(
    'firebase',
    [
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      LOCAL_PROJECT_ID,
      '--config',
      configPath,
      ...dataArguments,
    ],
    // Detached, because a second SIGINT (the terminal's and ours) makes the CLI skip its export.
    {
      cwd: runDirectory,
      detached: true,
      env: { ...process.env, npm_config_offline: 'true' },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const logFile = createWriteStream(logPath);
  child.stdout.pipe(logFile, { end: false });
  child.stderr.pipe(logFile, { end: false });
  const exited = once(child, 'exit').then(async () => {
    await bundler.stop();
    await rm(configPath, { force: true });
  });

  async function stop(): Promise<void> {
    if (!child.killed) child.kill('SIGINT');
    await exited;
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void stop().then(() => process.exit(130)));
  }

  await new Promise<void>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      options.onLogLine?.(stripVTControlCharacters(line));
      if (line.includes(READY_MESSAGE)) resolve();
    });
    void exited.then(() =>
      reject(new Error(`The Firebase emulators did not start. See ${logPath}.`)),
    );
  });
  return { stop };
}
