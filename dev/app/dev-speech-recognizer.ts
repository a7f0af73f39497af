import { Platform } from 'react-native';
import { deviceSpeechRecognizer } from '@/src/services/speech/device-speech-recognizer';
import { loadRecognitionModule } from '@/src/services/speech/recognition-module';
import { recordUtterance } from '@/src/services/speech/record-utterance';
import type { SpeechRecognizer } from '@/src/services/speech/speech-recognizer';

/** Lets voice be tried in a browser. It may send audio to the browser's vendor, so it never ships. */
const browserSpeechRecognizer: SpeechRecognizer = {
  isAvailable: () =>
    loadRecognitionModule().then(
      (recognition) => recognition.isRecognitionAvailable(),
      () => false,
    ),
  recognizeSpeech: async (request) =>
    recordUtterance(await loadRecognitionModule(), request.language, request),
};

export const devSpeechRecognizer =
  Platform.OS === 'web' ? browserSpeechRecognizer : deviceSpeechRecognizer;
