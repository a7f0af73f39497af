import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../local-project';

/** Serves a web export as a single-page app, using a file's `.gz` sibling where there is one. */
export async function serveWebExport(directory: string, port: number): Promise<Server> {
  const server = createServer(sirv(directory, { single: true, gzip: true, etag: true, dev: true }));
  await once(server.listen(port, LOOPBACK_HOST).unref(), 'listening');
  return server;
}
