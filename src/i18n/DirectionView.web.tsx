import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { isRightToLeft } from '@/domain/common/languages';
import { useLanguage } from './language';

export function DirectionView({ children }: PropsWithChildren): ReactNode {
  const language = useLanguage();
  const dir = isRightToLeft(language) ? 'rtl' : 'ltr';

  useLayoutEffect(() => {
    document.documentElement.lang = language;
    document.documentElement.dir = dir;
  }, [language, dir]);

  // react-native-web reads `dir` to resolve start and end styles; React Native's types omit it.
  const webProps: object = { dir };
  return (
    <View role="main" className="flex-1 bg-page" {...webProps}>
      {children}
    </View>
  );
}
