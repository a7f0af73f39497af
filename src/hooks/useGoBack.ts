import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

/** Returns a function that goes back, or to the home screen if a link opened this one. */
export function useGoBack(): () => void {
  const navigation = use(NavigationContainerRefContext);
  return () => {
    if (navigation?.canGoBack()) return navigation.goBack();
    const homeName = navigation?.getRootState()?.routeNames[0];
    if (homeName) navigation?.resetRoot({ routes: [{ name: homeName }] });
  };
}
