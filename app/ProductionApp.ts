import { deviceSpeechRecognizer } from '@/src/services/speech/device-speech-recognizer';
import { createMainApp } from './MainApp';

/** The production adapters. docs/adapters.md shows how to add one. */
export const MainApp = createMainApp({ speechRecognizer: deviceSpeechRecognizer });
