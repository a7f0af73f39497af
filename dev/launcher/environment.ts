import { LOCAL_PROJECT_ID, LOOPBACK_HOST, type LocalPorts } from '../local-project';

/** Points this process and its children at the emulators, and turns off their outside requests. */
export function applyLocalEnvironment(ports: LocalPorts, publicHost: string): void {
  Object.assign(process.env, {
    LUGLINE_PORT: String(ports.web),
    LUGLINE_HOST: publicHost,
    GCLOUD_PROJECT: LOCAL_PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    // Google's auth library otherwise probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK_HOST}:${ports.metadata}`,
    NO_UPDATE_NOTIFIER: '1',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '90',
  });
}
