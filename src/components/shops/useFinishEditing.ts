import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/src/hooks/useGoBack';
import { DetailPaneContext } from '../ui/screen-context';
import { showToast } from '../ui/Toast';

/** Returns a function that confirms a save and goes back, unless the screen is a tablet's pane. */
export function useFinishEditing(): () => void {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isDetailPane = use(DetailPaneContext);
  return () => {
    showToast(t('common.saved'));
    if (!isDetailPane) goBack();
  };
}
