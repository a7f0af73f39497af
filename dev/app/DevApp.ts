import { createMainApp } from '@/app/MainApp';
import { connectEmulators } from './connect-emulators';

export const MainApp = createMainApp({ configureFirebase: connectEmulators });
