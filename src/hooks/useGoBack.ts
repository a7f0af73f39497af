import { NavigationContainerRefContext, NavigationContext } from '@react-navigation/native';
import { use } from 'react';

/** Returns a function that goes back, or to the home screen if a link opened this one. */
export function useGoBack(): () => void {
  const navigation = use(NavigationContainerRefContext);
  // Undefined on the sign-in screens, which are outside the navigator.
  const screen = use(NavigationContext);

  return () => {
    // A slow save can resolve after the user has left, and must not close the screen they are on.
    if (screen && !screen.isFocused()) return;
    if (navigation?.canGoBack()) return navigation.goBack();
    const homeName = navigation?.getRootState()?.routeNames[0];
    if (homeName) navigation?.resetRoot({ routes: [{ name: homeName }] });
  };
}
