import { isRunningInExpoGo } from 'expo';
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

export type RecognitionModule = typeof ExpoSpeechRecognitionModule;

export async function loadRecognitionModule(): Promise<RecognitionModule> {
  // There the import throws, and Metro reports that as fatal rather than rejecting.
  if (isRunningInExpoGo())
    throw new Error('Expo Go has no native module for expo-speech-recognition.');
  return (await import('expo-speech-recognition')).ExpoSpeechRecognitionModule;
}
