/** The `demo-` prefix stops the Firebase CLI and SDKs from contacting a real project. */
export const LOCAL_PROJECT_ID = 'demo-lugline';
export const LOOPBACK_HOST = '127.0.0.1';

const PORT_NAMES = [
  'web',
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
  'websocket',
  'metadata',
] as const;
export type LocalPorts = Record<(typeof PORT_NAMES)[number], number>;

/** Ports run on from the web port, so the app finds the emulators from its own address. */
export function getLocalPorts(webPort: number): LocalPorts {
  return Object.fromEntries(PORT_NAMES.map((name, index) => [name, webPort + index])) as LocalPorts;
}

export function getFunctionUrl(host: string, ports: LocalPorts, functionName: string): string {
  return `http://${host}:${ports.functions}/${LOCAL_PROJECT_ID}/us-central1/${functionName}`;
}
