import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers, as on a search or chat field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** A control's label above it, and its error or hint below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  className = '',
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  useAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className}`}>
      {!isLabelHidden && (
        <AppText variant="detail" tone="muted" isBold>
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText variant="detail" tone="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="detail" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
