import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { secureStorage } from '../services/secure-storage';

// The React Native build exports this function, but the package's default types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const authPersistence: Persistence = getReactNativePersistence(secureStorage);
