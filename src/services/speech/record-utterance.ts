import type { ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';
import { SECOND_MS } from '@/domain/common/time';
import type { RecognitionModule } from './recognition-module';
import type { SpeechProblem, SpeechRequest, SpeechResult } from './speech-recognizer';

/** A recognizer that is stopped while it is still starting may never emit `end`. */
const END_EVENT_TIMEOUT_MS = 3 * SECOND_MS;

const PROBLEM_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechProblem>> = {
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  aborted: 'noSpeech',
};

/** Runs one recognition in `locale`. Words heard before an error are returned instead of it. */
export function recordUtterance(
  recognition: RecognitionModule,
  locale: string,
  { hints, onProgress, stopSignal }: SpeechRequest,
): Promise<SpeechResult> {
  if (stopSignal.aborted) return Promise.resolve({ problem: 'noSpeech' });

  return new Promise((resolve) => {
    // In continuous mode each pause ends a segment, and the next result starts from nothing.
    const finalSegments: string[] = [];
    let transcript = '';
    let problem: SpeechProblem = 'noSpeech';
    let endTimer: ReturnType<typeof setTimeout> | undefined;

    function finishRecording(): void {
      clearTimeout(endTimer);
      stopSignal.removeEventListener('abort', stopRecording);
      for (const subscription of subscriptions) subscription.remove();
      resolve(transcript ? { transcript } : { problem });
    }

    function stopRecording(): void {
      endTimer = setTimeout(() => {
        finishRecording();
        recognition.abort();
      }, END_EVENT_TIMEOUT_MS);
      recognition.stop();
    }

    const subscriptions = [
      recognition.addListener('result', ({ isFinal, results }) => {
        const segment = results[0]?.transcript.trim();
        if (!segment) return;
        transcript = [...finalSegments, segment].join(' ');
        if (isFinal) finalSegments.push(segment);
        onProgress(transcript);
      }),
      recognition.addListener('error', ({ error }) => {
        problem = PROBLEM_BY_ERROR_CODE[error] ?? 'failed';
      }),
      recognition.addListener('end', finishRecording),
    ];
    stopSignal.addEventListener('abort', stopRecording);
    recognition.start({
      lang: locale,
      contextualStrings: hints,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      addsPunctuation: true,
      requiresOnDeviceRecognition: true,
    });
  });
}
