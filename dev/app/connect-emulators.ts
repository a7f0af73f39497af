import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '@/src/api/firebase';
import { getLocalPorts } from '../local-project';
import { getServerUrl } from './server-url';

export function connectEmulators({ auth, db, functions }: FirebaseClients): void {
  const { hostname, port } = getServerUrl();
  const ports = getLocalPorts(Number(port));
  connectAuthEmulator(auth, `http://${hostname}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, hostname, ports.firestore);
  connectFunctionsEmulator(functions, hostname, ports.functions);
}
