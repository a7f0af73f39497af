import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COLUMN_FIELDS, type ColumnField } from '@/domain/price-list/column-headers';
import type { ResolvedColumns } from '@/domain/price-list/resolve-columns';
import { Alert } from '../ui/Alert';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chips';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { ColumnOptions, useColumnName } from './ColumnOptions';

interface ColumnMappingProps {
  resolved: ResolvedColumns;
  onChange: (field: ColumnField, columnIndex: number | null) => void;
}

/** Asks the first open question about columns, and lets the admin change any that was detected. */
export function ColumnMapping({ resolved, onChange }: ColumnMappingProps): ReactNode {
  const { t } = useTranslation();
  const getColumnName = useColumnName();
  const [editedField, setEditedField] = useState<ColumnField | null>(null);
  const [areAllFieldsShown, setAreAllFieldsShown] = useState(false);
  const { columnMap, options, openChoices } = resolved;
  const question = openChoices.find((choice) => choice.kind === 'column');

  function renderField(field: ColumnField): ReactNode {
    const column = options.find(({ index }) => index === columnMap[field]);
    if (!column && !areAllFieldsShown) return null;
    const name = t(`prices.fields.${field}`);
    return (
      <Chip
        key={field}
        icon={column ? 'edit-2' : 'plus'}
        label={column ? `${name}: ${getColumnName(column)}` : name}
        onPress={() => setEditedField(field)}
      />
    );
  }

  return (
    <Section title={t('prices.import.columns')}>
      {question && (
        <Alert
          tone="warning"
          icon="help-circle"
          message={t(`prices.import.question.${question.cause}`, {
            field: t(`prices.fields.${question.field}`),
          })}
        >
          <ColumnOptions
            options={question.options}
            noColumnLabel={
              question.field === 'brand' ? t('prices.import.brandInDescription') : undefined
            }
            onSelect={(index) => onChange(question.field, index)}
          />
          {question.field === 'brand' && (
            <AppText variant="detail">
              {t('prices.import.oneBrandHint', { section: t('prices.import.options') })}
            </AppText>
          )}
        </Alert>
      )}
      <View className="flex-row flex-wrap gap-2">
        {COLUMN_FIELDS.map(renderField)}
        {!areAllFieldsShown && (
          <Button
            label={t('prices.import.moreColumns')}
            variant="text"
            size="small"
            onPress={() => setAreAllFieldsShown(true)}
          />
        )}
      </View>
      {editedField && (
        <Sheet title={t(`prices.fields.${editedField}`)} onClose={() => setEditedField(null)}>
          <ColumnOptions
            options={options}
            selectedIndex={columnMap[editedField]}
            noColumnLabel={t('prices.import.noColumn')}
            onSelect={(index) => {
              onChange(editedField, index);
              setEditedField(null);
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}
