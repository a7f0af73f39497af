import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST, type LocalPorts } from '../local-project';

const REQUIRED_PROGRAMS = { java: 'Java 17 or later', firebase: 'the Firebase CLI' };

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, LOOPBACK_HOST, () => server.close(() => resolve(true)));
  });
}

export async function checkPrerequisites(ports: LocalPorts): Promise<void> {
  for (const [command, name] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new Error(`"${command}" is not on PATH. Install ${name}; see README.md.`);
    }
  }
  for (const port of Object.values(ports)) {
    if (!(await isPortFree(port))) {
      throw new Error(
        `Port ${port} is in use. Free it, or set LUGLINE_PORT to the first of 10 free ports.`,
      );
    }
  }
}
