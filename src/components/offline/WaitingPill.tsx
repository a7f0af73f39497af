import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../ui/Pill';

/** Marks something that is still in the outbox. */
export function WaitingPill(): ReactNode {
  const { t } = useTranslation();
  return <Pill icon="upload-cloud" tone="warning" label={t('fitter.sync.waiting')} />;
}
