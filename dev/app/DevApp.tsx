import type { ReactNode } from 'react';
import { createSignedInApp } from '@/app/SignedInApp';
import { bannerNotificationService } from './banner-service';
import { BannerHost } from './BannerHost';
import { devSpeechRecognizer } from './dev-speech-recognizer';
import { TestCardField } from './TestCardField';
import { TestTapReader } from './TestTapReader';

const AppWithStandIns = createSignedInApp({
  notificationService: bannerNotificationService,
  speechRecognizer: devSpeechRecognizer,
  CardField: TestCardField,
  TapReader: TestTapReader,
});

export function SignedInApp(): ReactNode {
  return (
    <BannerHost>
      <AppWithStandIns />
    </BannerHost>
  );
}
