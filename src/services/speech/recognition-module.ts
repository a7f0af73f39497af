import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

export type RecognitionModule = typeof ExpoSpeechRecognitionModule;

/** Loaded on use, because the import throws where the native module is missing, as in Expo Go. */
export async function loadRecognitionModule(): Promise<RecognitionModule> {
  return (await import('expo-speech-recognition')).ExpoSpeechRecognitionModule;
}
