import { existsSync, mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { PROFILES_PATH } from '@/domain/account/profile';
import { MINUTE_MS, SECOND_MS } from '@/domain/common/time';
import type { ServerContext } from '@/functions/core/context';
import { findDocument, getReference } from '@/functions/core/database';
import { runExpo, runScript } from '@/scripts/run-command';
import { createDevContext } from '../functions/services';
import { advanceSimulatedDrive } from '../functions/simulated-drive';
import { getFunctionUrl, getLocalPorts, LOOPBACK_HOST } from '../local-project';
import { describeSampleData, seedSampleData, SIMULATED_FITTER_ID } from '../sample-data/seed';
import { startEmulators } from './emulators';
import { applyLocalEnvironment } from './environment';
import { checkPrerequisites } from './prerequisites';

const DEFAULT_WEB_PORT = 8081;
const DATA_DIRECTORY = path.resolve('.dev-data');

function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('--lan needs a network connection, and this computer has none.');
  return address;
}

/** The CLI marks the functions' own output, such as the inbox, with ">". */
function printFunctionOutput(line: string): void {
  if (line.startsWith('>') && !line.includes('"severity":"DEBUG"')) console.log(line);
}

function repeatTask(task: () => Promise<unknown>, intervalMs: number): void {
  const runTask = (): void => void task().catch(console.error);
  runTask();
  setInterval(runTask, intervalMs).unref();
}

async function driveSampleFitter(context: ServerContext): Promise<void> {
  const fitter = await findDocument(getReference(context.db, PROFILES_PATH, SIMULATED_FITTER_ID));
  if (fitter?.shopId) await advanceSimulatedDrive(context, fitter.shopId, fitter.id);
}

runScript(async () => {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const ports = getLocalPorts(Number(process.env.LUGLINE_PORT ?? DEFAULT_WEB_PORT));
  const host = lan ? getNetworkAddress() : LOOPBACK_HOST;
  await checkPrerequisites(ports);
  applyLocalEnvironment(ports, host);

  console.log('Starting the Firebase emulators…');
  const isFirstRun = !existsSync(path.join(DATA_DIRECTORY, 'firebase-export-metadata.json'));
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const emulators = await startEmulators({
    ports,
    listenHost: lan ? '0.0.0.0' : LOOPBACK_HOST,
    dataDirectory: DATA_DIRECTORY,
    shouldWatchFunctions: true,
    onLogLine: printFunctionOutput,
  });

  try {
    const context = createDevContext();
    if (isFirstRun) {
      console.log('Adding sample data…');
      await seedSampleData(context);
    }
    // The emulator never fires scheduled functions.
    const sweepUrl = `${getFunctionUrl(LOOPBACK_HOST, ports, 'dev')}/sweep`;
    repeatTask(() => fetch(sweepUrl, { method: 'POST' }), MINUTE_MS);
    repeatTask(() => driveSampleFitter(context), 15 * SECOND_MS);

    console.log(`\n  App     http://${host}:${ports.web}`);
    if (lan) console.log(`  Phone   exp://${host}:${ports.web}`);
    console.log(
      `  Inbox   ${getFunctionUrl(host, ports, 'dev')}/inbox (sign-in codes also print here)`,
    );
    console.log(`${describeSampleData()}\n\n  Ctrl-C stops everything and keeps the data.\n`);
    await runExpo(['start', lan ? '--lan' : '--localhost', '--port', String(ports.web), 'dev'], {
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    });
  } finally {
    await emulators.stop();
  }
});
