import { deviceSpeechRecognizer } from '@/src/services/speech/device-speech-recognizer';
import { createSignedInApp } from './SignedInApp';

/** The production adapters. docs/adapters.md shows how to add one. */
export const SignedInApp = createSignedInApp({ speechRecognizer: deviceSpeechRecognizer });
