import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

/** Pages a list inside a scrolling screen. Renders nothing while `onPress` is undefined. */
export function ShowMoreButton({ onPress }: { onPress: (() => void) | undefined }): ReactNode {
  const { t } = useTranslation();
  return onPress && <Button label={t('common.showMore')} variant="text" onPress={onPress} />;
}
