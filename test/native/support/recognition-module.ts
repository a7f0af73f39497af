import { EventEmitter } from 'node:events';

const events = new EventEmitter();

export const microphone = {
  isAllowed: true,
  isOpen: false,
  hearText: (transcript) => events.emit('result', { isFinal: false, results: [{ transcript }] }),
};

/** The native module of expo-speech-recognition, on a phone with an offline English pack. */
export const ExpoSpeechRecognitionModule = {
  supportsOnDeviceRecognition: () => true,
  getSupportedLocales: async () => ({ locales: ['en-US'], installedLocales: ['en-US'] }),
  requestMicrophonePermissionsAsync: async () => ({ granted: microphone.isAllowed }),
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  start() {
    microphone.isOpen = true;
  },
  stop() {
    microphone.isOpen = false;
    events.emit('end');
  },
};
