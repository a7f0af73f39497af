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
  await runCommand('vitest', ['run', '--project', 'emulator*', ...runnerArguments]);
}

async function exportWebApp() {
  await runExpo(['export', '-p', 'web', '--output-dir', WEB_EXPORT_DIRECTORY, 'dev']);
}

async function runBrowserTests(runnerArguments) {
  await serveWebExport(WEB_EXPORT_DIRECTORY, ports.web);
  await runCommand('playwright', ['test', ...runnerArguments]);
}

/** The export uses one core, and the emulator tests often wait on locks. */
async function runEmulatorTestsBesideExport(runnerArguments) {
  await Promise.all([runEmulatorTests(runnerArguments), exportWebApp()]);
}

const STEPS_BY_SUITE = {
  emulator: [runEmulatorTests],
  e2e: [exportWebApp, runBrowserTests],
  all: [runEmulatorTestsBesideExport, runBrowserTests],
};

runScript(async () => {
  const [suiteName, ...runnerArguments] = process.argv.slice(2);
  await checkPrerequisites(ports);
  applyLocalEnvironment(ports, LOOPBACK_HOST);
  // In a run this short, Java's optimizing compiler costs more CPU than it saves the emulator.
  process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1';
  const emulators = await startEmulators({ ports });
  try {
    for (const runStep of STEPS_BY_SUITE[suiteName]) await runStep(runnerArguments);
  } finally {
    await emulators.stop();
  }
});
