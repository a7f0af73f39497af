import { registerApp } from './app/register-app';
import { readAppConfig } from './src/services/app-config';

registerApp({ config: readAppConfig(), loadSignedInApp: () => import('./app/ProductionApp') });
