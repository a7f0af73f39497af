import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LogoMark } from './ui/Logo';

/** Continues the native splash screen while the app loads. */
export function SplashView(): ReactNode {
  return (
    <View aria-busy className="flex-1 items-center justify-center bg-page">
      <LogoMark size={96} />
    </View>
  );
}
