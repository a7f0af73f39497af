import type { CardAdapters } from './card-adapters';
import type { NotificationService } from './notification-service';
import type { SpeechRecognizer } from './speech/speech-recognizer';

/** The outside services that an entry point hands in. Where one is absent, the app says so. */
export interface Adapters extends CardAdapters {
  notificationService?: NotificationService;
  speechRecognizer?: SpeechRecognizer;
}

let currentAdapters: Adapters = {};

export function setAdapters(adapters: Adapters): void {
  currentAdapters = adapters;
}

export function getAdapters(): Adapters {
  return currentAdapters;
}
