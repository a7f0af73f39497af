import { spawn } from 'node:child_process';
import { once } from 'node:events';

type Environment = Record<string, string>;

/** Keeps Expo's CLI from sending telemetry, checking versions and downloading its DevTools. */
const EXPO_ENVIRONMENT: Environment = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs a program from PATH, which under `npm run` includes the project's own tools. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  environment: Environment = {},
  output: NodeJS.WriteStream = process.stdout,
): Promise<void> {
  const child = spawn(command, commandArguments, {
    stdio: ['inherit', output, 'inherit'],
    env: { ...process.env, ...environment },
  });
  const stopChild = (): boolean => child.kill();
  process.once('exit', stopChild);
  const [exitCode] = (await once(child, 'exit')) as [number | null];
  process.off('exit', stopChild);
  if (exitCode !== 0)
    throw new Error(`"${command} ${commandArguments[0]}" exited with code ${exitCode}.`);
}

export function runExpo(
  expoArguments: string[],
  environment: Environment = {},
  output?: NodeJS.WriteStream,
): Promise<void> {
  return runCommand('expo', expoArguments, { ...EXPO_ENVIRONMENT, ...environment }, output);
}

/** Runs a script's main function. A failure prints one line and exits with code 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
