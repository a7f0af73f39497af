import './hermes-runtime';
import './mock-libraries';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { format } from 'node:util';

// The browser and emulator tests cover Firebase. Here the app's own API layer is replaced.
jest.mock('firebase/app', () => ({ FirebaseError: class extends Error {} }));
jest.mock('firebase/firestore', () => ({}));
jest.mock('@/src/api/database', () => ({}));
jest.mock('@/src/api/auth', () => jest.requireActual('./api/auth'));
jest.mock('@/src/api/call-server', () => jest.requireActual('./api/call-server'));
jest.mock('@/src/api/documents', () => jest.requireActual('./api/documents'));
jest.mock('@/src/services/crash-reports', () => ({
  startCrashReports: () => {},
  reportError: (error) => console.error(error),
}));

// React captures a stack for each element that it creates, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 8;

const consoleMessages = [];
console.error = console.warn = (...values) => consoleMessages.push(format(...values));

beforeEach(async () => {
  jest.clearAllMocks();
  jest.requireMock('expo').isRunningInExpoGo.mockReturnValue(false);
  await AsyncStorage.clear();
});

afterEach(() => expect(consoleMessages.splice(0)).toEqual([]));
