import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { hasErrorCode } from '@/domain/common/domain-error';
import { TINT_CLASSES, type Tone } from '@/src/constants/theme';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { describeError } from '@/src/i18n/error-messages';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RetryButton } from './RetryButton';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
};

const PERMANENT_ERROR_CODES = ['common.errors.notFound', 'common.errors.inputInvalid'] as const;

interface AlertProps extends PropsWithChildren {
  message: string;
  tone?: Tone;
  icon?: IconName;
}

/** A message that screen readers announce. Its children are the next step, such as a button. */
export function Alert({
  message,
  tone = 'info',
  icon = TONE_ICONS[tone],
  children,
}: AlertProps): ReactNode {
  useAnnouncement(message);
  return (
    <View className={`gap-3 rounded-md border p-3 ${TINT_CLASSES[tone]}`}>
      <View
        role={tone === 'danger' ? 'alert' : 'status'}
        aria-live="polite"
        className="flex-row gap-2.5"
      >
        <View className="pt-0.5">
          <Icon name={icon} tone={tone} />
        </View>
        <AppText className="flex-1">{message}</AppText>
      </View>
      {children}
    </View>
  );
}

/** Shows `error` in the user's language, or nothing if there is none. */
export function ErrorAlert({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => unknown;
}): ReactNode {
  if (!error) return null;
  const isPermanent = PERMANENT_ERROR_CODES.some((code) => hasErrorCode(error, code));
  return (
    <Alert tone="danger" message={describeError(error)}>
      {onRetry && !isPermanent && <RetryButton onPress={onRetry} />}
    </Alert>
  );
}
