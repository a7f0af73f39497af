import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const ENTRY_URL = new URL('instance-process.ts', import.meta.url);

/** Starts an instance of the functions on the project and clock of `server`. */
export function startInstance({ context, clock }, onLogLine) {
  const child = fork(ENTRY_URL, [context.db.projectId], {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
  });
  createInterface(child.stderr).on('line', onLogLine);

  const resolversById = new Map();
  child.on('message', ({ id, ...reply }) => {
    resolversById.get(id)(reply);
    resolversById.delete(id);
  });
  const abandonedCount = once(child, 'close').then(() => {
    for (const resolve of resolversById.values()) resolve(null);
    return resolversById.size;
  });

  return {
    /** Resolves to `{output}`, to `{error}`, or to null if the instance died first. */
    sendRequest: (entryPoint, args) =>
      new Promise((resolve) => {
        const id = randomUUID();
        resolversById.set(id, resolve);
        child.send({ id, entryPoint, args, now: clock.now });
      }),

    /** Kills the process, and resolves to the number of requests that it was serving. */
    crash() {
      child.send('crash');
      return abandonedCount;
    },

    stop: () => child.kill(),
  };
}
