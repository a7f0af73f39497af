import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

/** The whole row is the control, which gives a gloved thumb a large target. */
function ToggleRow({
  label,
  detail,
  value,
  onChange,
  isDisabled,
  role,
  children,
}: PropsWithChildren<ToggleRowProps & { role: 'switch' | 'checkbox' }>): ReactNode {
  return (
    <Touchable
      role={role}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className={`min-h-12 items-center gap-3 ${role === 'switch' ? 'flex-row-reverse' : 'flex-row'}`}
    >
      {children}
      <View className="flex-1">
        <AppText isBold={role === 'switch'}>{label}</AppText>
        {detail ? (
          <AppText variant="detail" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

export function SwitchRow(props: ToggleRowProps): ReactNode {
  return (
    <ToggleRow role="switch" {...props}>
      <View
        className={`h-8 w-[52px] justify-center rounded-full border px-1 ${props.value ? 'items-end border-accent bg-accent' : 'items-start border-outline bg-card'}`}
      >
        <View className={`h-6 w-6 rounded-full ${props.value ? 'bg-page' : 'bg-muted'}`} />
      </View>
    </ToggleRow>
  );
}

export function CheckboxRow(props: ToggleRowProps): ReactNode {
  return (
    <ToggleRow role="checkbox" {...props}>
      <View
        className={`h-7 w-7 items-center justify-center rounded-md border-2 ${props.value ? 'border-accent bg-accent' : 'border-outline'}`}
      >
        {props.value && <Icon name="check" tone="onAccent" />}
      </View>
    </ToggleRow>
  );
}
