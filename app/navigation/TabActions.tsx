import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnreadMessageCount } from '@/src/components/chat/useThreads';
import { useUnreadNotices } from '@/src/components/notices/useNotices';
import { IconButton } from '@/src/components/ui/IconButton';
import { useIsCustomerHome } from './access';

/** The controls beside the logo on every tab screen. A shop has a tab for its messages instead. */
export function TabActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCustomerHome = useIsCustomerHome();
  const unreadMessageCount = useUnreadMessageCount();
  const unreadNotices = useUnreadNotices();
  return (
    <View className="flex-row gap-1.5">
      {isCustomerHome && (
        <IconButton
          icon="message-circle"
          label={t('common.tabs.Messages')}
          count={unreadMessageCount}
          onPress={() => navigation.navigate('CustomerMessages')}
        />
      )}
      <IconButton
        icon="bell"
        label={t('notices.title')}
        count={unreadNotices.length}
        onPress={() => navigation.navigate('Notices')}
      />
      <IconButton
        icon="user"
        label={t('account.title')}
        onPress={() => navigation.navigate('Account')}
      />
    </View>
  );
}
