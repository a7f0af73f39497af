import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  className?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isSelected = false,
  className = '',
}: ChipProps): ReactNode {
  const tone = isSelected ? 'accent' : 'neutral';
  const shownIcon = role === 'checkbox' && isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-md border px-3 py-2 ${isSelected ? 'border-accent bg-accent/12' : 'border-border bg-card'} ${className}`}
    >
      {shownIcon && <Icon name={shownIcon} size={16} tone={tone} />}
      <AppText tone={tone} isBold={isSelected} className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChipGroupProps<Value> extends FieldProps {
  options: readonly ChipOption<Value>[];
  /** Stretches the chips to fill each row. */
  isStretched?: boolean;
  chipClassName?: string;
}

interface ChipListProps<Value> extends ChipGroupProps<Value> {
  role: 'radio' | 'checkbox';
  selectedValues: readonly (Value | null)[];
  onPress: (value: Value) => unknown;
}

function ChipList<Value>({
  options,
  isStretched,
  chipClassName = '',
  role,
  selectedValues,
  onPress,
  ...fieldProps
}: ChipListProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={fieldProps.label}
        className="flex-row flex-wrap gap-2"
      >
        {options.map(({ value, label, icon }) => (
          <Chip
            key={String(value)}
            role={role}
            label={label}
            icon={icon}
            isSelected={selectedValues.includes(value)}
            onPress={() => onPress(value)}
            className={`${isStretched ? 'min-w-16 grow' : ''} ${chipClassName}`}
          />
        ))}
      </View>
    </Field>
  );
}

export function RadioChips<Value>({
  value,
  onChange,
  ...props
}: ChipGroupProps<Value> & {
  value: Value | null;
  onChange: (value: Value) => unknown;
}): ReactNode {
  return <ChipList role="radio" selectedValues={[value]} onPress={onChange} {...props} />;
}

export function CheckboxChips<Value>({
  values,
  onChange,
  ...props
}: ChipGroupProps<Value> & { values: Value[]; onChange: (values: Value[]) => unknown }): ReactNode {
  const toggleValue = (value: Value): unknown =>
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  return <ChipList role="checkbox" selectedValues={values} onPress={toggleValue} {...props} />;
}
