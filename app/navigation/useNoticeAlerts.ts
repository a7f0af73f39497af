import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useState } from 'react';
import type { Notice } from '@/domain/notices/notice';
import { useProfile } from '@/src/auth/useSession';
import { useDescribeNotice } from '@/src/components/notices/useDescribeNotice';
import { useSeenNotices } from '@/src/components/notices/useSeenNotices';
import { getAdapters } from '@/src/services/adapters';
import { isNoticeShownBy, type OpenRoute } from './notice-routes';

function useOpenRoute(): OpenRoute | undefined {
  const navigation = use(NavigationContainerRefContext);
  const [route, setRoute] = useState<OpenRoute>();
  useEffect(
    () => navigation?.addListener('state', () => setRoute(navigation.getCurrentRoute())),
    [navigation],
  );
  return route;
}

/** Marks a notice read once its screen is seen, and alerts the user to any other new notice. */
export function useNoticeAlerts(): void {
  const uid = useProfile().id;
  const route = useOpenRoute();
  const openLink = useLinkTo();
  const describeNotice = useDescribeNotice();
  const service = getAdapters().notificationService;

  useSeenNotices((notice) => isNoticeShownBy(notice, route));

  const handleOpen = useEffectEvent((link: string) => openLink(link));
  const handleReceive = useEffectEvent((notice: Notice) => {
    const isListedMessage = notice.kind === 'message' && route?.name.endsWith('Messages');
    if (!isListedMessage && !isNoticeShownBy(notice, route))
      service?.notify(describeNotice(notice));
  });
  useEffect(
    () =>
      service?.subscribe(uid, {
        onReceive: (notice) => handleReceive(notice),
        onOpen: (link) => handleOpen(link),
      }),
    [service, uid],
  );
}
