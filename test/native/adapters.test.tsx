import { jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { bannerNotificationService } from '@/dev/app/banner-service';
import { BannerHost } from '@/dev/app/BannerHost';
import { getNoticesPath } from '@/domain/notices/notice';
import { watchQuery } from '@/src/api/documents';
import { deviceSpeechRecognizer } from '@/src/services/speech/device-speech-recognizer';
import { describeNotificationServiceContract } from './contracts/notification-service';
import { describeSpeechRecognizerContract } from './contracts/speech-recognizer';
import { microphone } from './support/recognition-module';

jest.mock('@/src/api/documents', () => ({ watchQuery: jest.fn() }));

describeSpeechRecognizerContract('device', () => {
  microphone.isAllowed = true;
  return { recognizer: deviceSpeechRecognizer, microphone };
});

describeNotificationServiceContract('in-app banner', () => {
  const noticesByPath = {};
  const snapshots = new EventEmitter();
  watchQuery.mockImplementation(({ path }, { onData }) => {
    onData(noticesByPath[path] ?? []);
    snapshots.on(path, onData);
    return () => snapshots.off(path, onData);
  });
  render(<BannerHost />);

  return {
    service: bannerNotificationService,
    sendNotice(uid, notice) {
      const path = getNoticesPath(uid);
      noticesByPath[path] = [notice];
      snapshots.emit(path, [notice]);
    },
    isShown: (title) => screen.queryByText(title) !== null,
    tapNotification: (title) => fireEvent.press(screen.getByText(title)),
  };
});
