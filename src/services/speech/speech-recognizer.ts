import type { Language } from '@/domain/common/languages';

export type SpeechProblem = 'unavailable' | 'denied' | 'noSpeech' | 'failed';
export type SpeechResult = { transcript: string } | { problem: SpeechProblem };

export interface SpeechRequest {
  language: Language;
  /** Phrases that the speaker is likely to say, which bias the recognizer. */
  hints: string[];
  /** Receives the whole transcript so far. */
  onProgress: (transcript: string) => void;
  /** Ends the recording. What was heard until then is still returned. */
  stopSignal: AbortSignal;
}

export interface SpeechRecognizer {
  /** Never prompts the user and never rejects. */
  isAvailable: (language: Language) => Promise<boolean>;
  /** Asks for the microphone if needed, then records one utterance. */
  recognizeSpeech: (request: SpeechRequest) => Promise<SpeechResult>;
}
