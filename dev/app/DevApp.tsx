import type { ReactNode } from 'react';
import { createMainApp } from '@/app/MainApp';
import { bannerNotificationService } from './banner-service';
import { BannerHost } from './BannerHost';
import { connectEmulators } from './connect-emulators';
import { devSpeechRecognizer } from './dev-speech-recognizer';
import { TestCardField } from './TestCardField';
import { TestTapReader } from './TestTapReader';

const AppWithStandIns = createMainApp({
  configureFirebase: connectEmulators,
  notificationService: bannerNotificationService,
  speechRecognizer: devSpeechRecognizer,
  CardField: TestCardField,
  TapReader: TestTapReader,
});

export function MainApp(): ReactNode {
  return (
    <BannerHost>
      <AppWithStandIns />
    </BannerHost>
  );
}
