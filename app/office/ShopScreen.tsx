import { useNavigation } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShopId } from '@/src/auth/useSession';
import { Checklist } from '@/src/components/shops/Checklist';
import { ShopPills } from '@/src/components/shops/ShopPills';
import { Button } from '@/src/components/ui/Button';
import { ListRow } from '@/src/components/ui/ListRow';
import { PillRow } from '@/src/components/ui/Pill';
import { Screen } from '@/src/components/ui/Screen';
import { Section } from '@/src/components/ui/Section';
import { SplitView, useDetailSelection } from '@/src/components/ui/SplitView';
import { useShop } from '@/src/hooks/useShop';
import { AutoQuoteRulesScreen } from './AutoQuoteRulesScreen';
import { CoverageScreen } from './CoverageScreen';
import { HoursScreen } from './HoursScreen';
import { MembersScreen } from './MembersScreen';
import { PriceListScreen } from './PriceListScreen';
import { ServicePagesScreen } from './ServicePagesScreen';
import { ShopDetailsScreen } from './ShopDetailsScreen';
import { ShopReviewsScreen } from './ShopReviewsScreen';
import { TakingsScreen } from './TakingsScreen';
import { VerificationScreen } from './VerificationScreen';

const GROUPS = ['selling', 'running', 'business'] as const;
/** Each `name` is also the setting's route, which phones open instead of the pane. */
const SETTINGS = [
  { name: 'PriceList', group: 'selling', icon: 'disc', Pane: PriceListScreen },
  { name: 'ServicePages', group: 'selling', icon: 'tool', Pane: ServicePagesScreen },
  { name: 'AutoQuoteRules', group: 'selling', icon: 'zap', Pane: AutoQuoteRulesScreen },
  { name: 'Coverage', group: 'running', icon: 'map', Pane: CoverageScreen },
  { name: 'Hours', group: 'running', icon: 'clock', Pane: HoursScreen },
  { name: 'Members', group: 'business', icon: 'users', Pane: MembersScreen },
  { name: 'Takings', group: 'business', icon: 'dollar-sign', Pane: TakingsScreen },
  { name: 'ShopReviews', group: 'business', icon: 'star', Pane: ShopReviewsScreen },
  { name: 'Verification', group: 'business', icon: 'shield', Pane: VerificationScreen },
  { name: 'ShopDetails', group: 'business', icon: 'briefcase', Pane: ShopDetailsScreen },
] as const;
type SettingName = (typeof SETTINGS)[number]['name'];

const SETTING_BY_STEP = {
  coverage: 'Coverage',
  hours: 'Hours',
  payment: 'Hours',
  tirePrices: 'PriceList',
  servicePages: 'ServicePages',
} as const;

export function ShopScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shopId = useShopId();
  const shop = useShop().data;
  const { selectedId, openDetail } = useDetailSelection<SettingName>(
    (name) => navigation.navigate(name),
    'PriceList',
  );
  // A hidden Activity stops its listeners but keeps what was typed into its form.
  const panes = SETTINGS.map(({ name, Pane }) => (
    <Activity key={name} mode={name === selectedId ? 'visible' : 'hidden'}>
      <Pane />
    </Activity>
  ));

  return (
    <SplitView detail={panes} placeholder={t('office.hub.placeholder')}>
      <Screen eyebrow={shop?.name} title={t('office.hub.title')}>
        <PillRow>{shop && <ShopPills shop={shop} />}</PillRow>
        <Checklist onOpenStep={(id) => openDetail(SETTING_BY_STEP[id])} />
        <Button
          label={t('office.hub.preview')}
          icon="eye"
          variant="secondary"
          onPress={() => navigation.navigate('Provider', { shopId })}
        />
        {GROUPS.map((group) => (
          <Section key={group} title={t(`office.hub.groups.${group}`)}>
            {SETTINGS.filter((setting) => setting.group === group).map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`office.menu.${name}.title`)}
                detail={t(`office.menu.${name}.detail`)}
                isSelected={name === selectedId}
                onPress={() => openDetail(name)}
              />
            ))}
          </Section>
        ))}
      </Screen>
    </SplitView>
  );
}
