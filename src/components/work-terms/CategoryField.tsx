import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  KIND_BY_CATEGORY,
  REQUEST_CATEGORIES,
  WORK_KINDS,
  type RequestCategory,
} from '@/domain/requests/categories';
import { translateFieldError } from '@/src/i18n/validation-messages';
import { AppText } from '../ui/AppText';
import { RadioChips } from '../ui/Chips';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';
import type { TermFieldProps } from './term-field-props';

/** The field's value is a RequestCategory, or null until one is chosen. */
export function CategoryField<Values extends FieldValues, Output>(
  props: TermFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController(props);
  const category: RequestCategory | null = field.value;
  const label = t('providers.terms.category');
  const valueText = category
    ? t(`shared.category.${category}`)
    : t('providers.terms.chooseCategory');

  function chooseCategory(value: RequestCategory): void {
    field.onChange(value);
    setIsOpen(false);
  }

  return (
    <Field label={label} error={translateFieldError(fieldState.error?.message)}>
      <Touchable
        aria-label={`${label}: ${valueText}`}
        onPress={() => setIsOpen(true)}
        className={`min-h-[50px] flex-row items-center gap-2 rounded-md border bg-card px-3.5 py-3 ${fieldState.error ? 'border-danger' : 'border-outline'}`}
      >
        <AppText tone={category ? 'neutral' : 'muted'} className="flex-1">
          {valueText}
        </AppText>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {WORK_KINDS.map((kind) => (
            <RadioChips
              key={kind}
              label={t(`common.workKind.${kind}`)}
              options={REQUEST_CATEGORIES.filter((value) => KIND_BY_CATEGORY[value] === kind).map(
                (value) => ({ value, label: t(`shared.category.${value}`) }),
              )}
              value={category}
              onChange={chooseCategory}
            />
          ))}
        </Sheet>
      )}
    </Field>
  );
}
