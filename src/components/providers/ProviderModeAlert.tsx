import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProviderMode } from '@/src/hooks/useProviderMode';
import { Alert } from '../ui/Alert';

/** Says why a shop's page offers no booking. */
export function ProviderModeAlert({ mode }: { mode: ProviderMode }): ReactNode {
  const { t } = useTranslation();
  if (mode === 'preview') return <Alert icon="eye" message={t('providers.page.preview')} />;
  if (mode === 'unlisted') return <Alert tone="warning" message={t('providers.page.unlisted')} />;
  return null;
}
