import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => unknown;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2">
      <AppText isBold className="flex-1">
        {label}
      </AppText>
      <IconButton
        icon="minus"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="heading" aria-live="polite" className="min-w-10 text-center">
        {value}
      </AppText>
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
