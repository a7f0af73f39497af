import { connectAuthEmulator } from 'firebase/auth';
import type { FirestoreSettings } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '@/src/api/firebase';
import { getLocalPorts } from '../local-project';
import { getServerUrl } from './server-url';

const { hostname, port } = getServerUrl();
const ports = getLocalPorts(Number(port));

/** Importing `connectFirestoreEmulator` instead would put Firestore in the first download. */
export const FIRESTORE_EMULATOR_SETTINGS: FirestoreSettings = {
  host: `${hostname}:${ports.firestore}`,
  ssl: false,
};

export function connectEmulators({ auth, functions }: FirebaseClients): void {
  connectAuthEmulator(auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(functions, hostname, ports.functions);
}
