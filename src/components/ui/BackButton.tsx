import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { IconButton } from './IconButton';

/** While its screen is in front, Android's own back button calls `onPress` too. */
export function BackButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  // Undefined on the sign-in screens, which are outside the navigator.
  const navigation = use(NavigationContext);

  const handleHardwareBack = useEffectEvent((): boolean => {
    const isFocused = navigation?.isFocused() ?? true;
    if (isFocused) onPress();
    return isFocused;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleHardwareBack(),
    );
    return () => subscription.remove();
  }, []);

  return <IconButton icon="chevron-left" label={t('common.back')} onPress={onPress} />;
}
