import { registerApp } from '@/app/register-app';
import { readAppConfig } from '@/src/services/app-config';
import { getServerUrl } from './app/server-url';
import { LOCAL_PROJECT_ID } from './local-project';

registerApp({
  config: {
    ...readAppConfig(),
    firebase: { projectId: LOCAL_PROJECT_ID, apiKey: 'emulator' },
    appUrl: getServerUrl().origin,
  },
  loadMainApp: () => import('./app/DevApp'),
});
