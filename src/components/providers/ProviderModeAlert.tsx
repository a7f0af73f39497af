import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert } from '../ui/Alert';
import type { ProviderMode } from './useProviderMode';

/** Says why a shop's page offers no booking. */
export function ProviderModeAlert({ mode }: { mode: ProviderMode }): ReactNode {
  const { t } = useTranslation();
  if (mode === 'preview') return <Alert icon="eye" message={t('providers.page.preview')} />;
  if (mode === 'unlisted') return <Alert tone="warning" message={t('providers.page.unlisted')} />;
  return null;
}
