import { startEmulators } from '@/dev/launcher/emulators';
import { applyLocalEnvironment } from '@/dev/launcher/environment';
import { checkPrerequisites } from '@/dev/launcher/prerequisites';
import { serveWebExport } from '@/dev/launcher/web-server';
import { getLocalPorts, LOOPBACK_HOST } from '@/dev/local-project';
import { runCommand, runExpo, runScript } from '@/scripts/run-command';

// Not the ports of `npm run dev`, so that both can run at once.
const ports = getLocalPorts(Number(process.env.LUGLINE_PORT ?? 8181));
const WEB_EXPORT_DIRECTORY = `${process.cwd()}/build/web-dev`;

async function runEmulatorTests(runnerArguments) {
  await runCommand('vitest', ['run', '--project', 'emulator', ...runnerArguments]);
}

async function runBrowserTests(runnerArguments) {
  await runExpo(['export', '-p', 'web', '--output-dir', WEB_EXPORT_DIRECTORY, 'dev']);
  await serveWebExport(WEB_EXPORT_DIRECTORY, ports.web);
  await runCommand('playwright', ['test', ...runnerArguments]);
}

const SUITES = {
  emulator: [runEmulatorTests],
  e2e: [runBrowserTests],
  all: [runEmulatorTests, runBrowserTests],
};

runScript(async () => {
  const [suiteName, ...runnerArguments] = process.argv.slice(2);
  await checkPrerequisites(ports);
  applyLocalEnvironment(ports, LOOPBACK_HOST);
  const emulators = await startEmulators({ ports });
  try {
    for (const runSuite of SUITES[suiteName]) await runSuite(runnerArguments);
  } finally {
    await emulators.stop();
  }
});
