import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { useEffect, type ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { isRightToLeft } from '@/domain/common/languages';
import { navigationTheme } from '@/src/constants/library-themes';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';
import { useLanguage } from '@/src/i18n/language';
import { getAppEntry } from '@/src/services/app-entry';
import { routes } from './routes';
import { SessionServices } from './SessionServices';

// The default on phones. In a browser it hides inactive tabs, which keeps keyboard focus out of them.
enableScreens();

const RootStack = createNativeStackNavigator({
  screenOptions: () => ({
    headerShown: false,
    animation: useReducedMotion.getState() ? 'none' : 'default',
  }),
  layout: ({ children }) => <SessionServices>{children}</SessionServices>,
  screens: routes,
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackType {}
}

const Navigation = createStaticNavigation(RootStack);
const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }): string =>
    [options?.title, 'Lugline'].filter(Boolean).join(' · '),
};

export function AppNavigation(): ReactNode {
  const direction = isRightToLeft(useLanguage()) ? 'rtl' : 'ltr';
  const prefixes = [createURL('/'), getAppEntry().config.appUrl];

  // The next account to sign in must not start at this one's last link.
  useEffect(() => clearInitialURL, []);

  return (
    <Navigation
      theme={navigationTheme}
      direction={direction}
      documentTitle={DOCUMENT_TITLE}
      // Unlike the default, getLinkingURL also returns a link that was tapped during sign-in.
      linking={{ enabled: true, prefixes, getInitialURL: getLinkingURL }}
    />
  );
}
