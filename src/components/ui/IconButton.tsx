import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextTone } from '@/src/constants/theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => unknown;
  /** `onAccent` fills the button with the accent colour. */
  tone?: TextTone;
  isDisabled?: boolean;
  /** How many new items wait behind the button. */
  count?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'neutral',
  isDisabled,
  count = 0,
}: IconButtonProps): ReactNode {
  const { t } = useTranslation();
  const colorClasses = tone === 'onAccent' ? 'border-accent bg-accent' : 'border-border bg-surface';
  return (
    <Touchable
      aria-label={count > 0 ? t('common.withNewCount', { label, number: count }) : label}
      onPress={onPress}
      disabled={isDisabled}
      className={`h-11 w-11 items-center justify-center rounded-lg border ${colorClasses}`}
    >
      <Icon name={icon} size={20} tone={tone} />
      <CountBadge count={count} />
    </Touchable>
  );
}
