import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { DetailPaneContext } from '@/src/components/ui/screen-context';

/** Names the current route, which a browser shows in its tab and history. */
export function useRouteTitle(title: string | undefined): void {
  // Undefined on the sign-in screens, which are outside the navigator.
  const navigation = use(NavigationContext);
  const isDetailPane = use(DetailPaneContext);
  useEffect(() => {
    if (!isDetailPane) navigation?.setOptions({ title });
  }, [navigation, isDetailPane, title]);
}
