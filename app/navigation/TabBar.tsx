import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/src/components/ui/AppText';
import { CountBadge } from '@/src/components/ui/CountBadge';
import { Icon, type IconName } from '@/src/components/ui/Icon';
import { Touchable } from '@/src/components/ui/Touchable';
import { useIsWide } from '@/src/hooks/useIsWide';
import { useTabBadges } from './useTabBadges';

const TAB_ICONS = {
  Tires: 'disc',
  Service: 'tool',
  MyJobs: 'clipboard',
  Garage: 'truck',
  Shortlist: 'heart',
  Today: 'calendar',
  Leads: 'inbox',
  Messages: 'message-circle',
  Dispatch: 'map',
  Shop: 'settings',
} as const satisfies Record<string, IconName>;

export type TabName = keyof typeof TAB_ICONS;

/** The tabs: a bottom bar on a phone and a side rail on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const badgeCounts = useTabBadges();
  return (
    <View
      role="tablist"
      className={`border-border bg-surface ${isWide ? 'w-[88px] gap-2' : 'flex-row border-t'}`}
      style={
        isWide
          ? { paddingTop: insets.top + 12 }
          : { paddingBottom: insets.bottom, paddingHorizontal: Math.max(insets.left, insets.right) }
      }
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        const tone = isSelected ? 'accent' : 'muted';
        const label = t(`common.tabs.${name}`);
        const count = badgeCounts[name] ?? 0;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t('common.withNewCount', { label, number: count }) : label}
            onPress={() => navigation.navigate(route.name)}
            className={`items-center gap-0.5 px-0.5 py-2 ${isWide ? '' : 'min-w-14 shrink grow basis-auto'}`}
          >
            <View
              className={`h-8 w-14 max-w-full items-center justify-center rounded-full ${isSelected ? 'bg-accent/12' : ''}`}
            >
              <Icon name={TAB_ICONS[name]} size={21} tone={tone} />
              <CountBadge count={count} />
            </View>
            <AppText
              variant="caption"
              tone={tone}
              maxFontSizeMultiplier={1.2}
              className="max-w-full text-center"
              style={{ fontSize: 11, lineHeight: 14 }}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
