import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceCard } from '@/src/components/ui/ChoiceCard';
import { Screen } from '@/src/components/ui/Screen';
import { TabActionsContext } from '@/src/components/ui/screen-context';
import { TabActions } from '../navigation/TabActions';

export function ConnectShopScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabActionsContext value={<TabActions />}>
      <Screen
        eyebrow={t('account.mode.fitter')}
        title={t('office.connect.title')}
        detail={t('office.connect.detail')}
      >
        <ChoiceCard
          icon="users"
          title={t('office.join.title')}
          detail={t('office.join.detail')}
          onPress={() => navigation.navigate('JoinShop', {})}
        />
        <ChoiceCard
          icon="home"
          title={t('office.create.title')}
          detail={t('office.create.detail')}
          onPress={() => navigation.navigate('CreateShop')}
        />
      </Screen>
    </TabActionsContext>
  );
}
