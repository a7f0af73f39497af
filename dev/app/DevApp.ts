import { createMainApp } from '@/app/MainApp';
import { connectEmulators } from './connect-emulators';
import { devSpeechRecognizer } from './dev-speech-recognizer';

export const MainApp = createMainApp({
  configureFirebase: connectEmulators,
  speechRecognizer: devSpeechRecognizer,
});
