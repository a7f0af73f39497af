import { registerApp } from '@/app/register-app';
import { readAppConfig } from '@/src/services/app-config';
import { connectEmulators, FIRESTORE_EMULATOR_SETTINGS } from './app/connect-emulators';
import { getServerUrl } from './app/server-url';
import { LOCAL_PROJECT_ID } from './local-project';

registerApp({
  config: {
    ...readAppConfig(),
    firebase: { projectId: LOCAL_PROJECT_ID, apiKey: 'emulator' },
    appUrl: getServerUrl().origin,
  },
  configureFirebase: connectEmulators,
  firestoreSettings: FIRESTORE_EMULATOR_SETTINGS,
  loadSignedInApp: () => import('./app/DevApp'),
});
