import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestRoutingSchema } from '@/domain/requests/request-form';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { describeError } from '@/src/i18n/error-messages';
import { Alert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import type { RequestForm } from './useRequestForm';

/** Says where the request would go and how many shops it would reach, or why none, before it is sent. */
export function RecipientPreview({ control }: { control: RequestForm['control'] }): ReactNode {
  const { t } = useTranslation();
  const { data: routing = null } = requestRoutingSchema.safeParse(useWatch({ control }));
  const { data, error } = useCallQuery('countRecipients', routing);
  if (error) return <Alert tone="warning" message={describeError(error)} />;
  if (!routing) return null;
  const parts = [t(`common.atPlace.${routing.installPlace}`), routing.zip];
  if (data) parts.push(t('assistant.summary.shopCount', { count: data.shopCount }));
  return (
    <AppText variant="detail" tone="muted" aria-live="polite" className="text-center">
      {parts.join(' · ')}
    </AppText>
  );
}
