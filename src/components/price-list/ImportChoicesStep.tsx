import { useMemo, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DomainError } from '@/domain/common/domain-error';
import type { ImportChoices, OpenChoice } from '@/domain/price-list/import-choices';
import type { ImportFormValues } from '@/domain/price-list/import-form';
import { planImport, type ImportPlan } from '@/domain/price-list/import-plan';
import { findChosenSheet, readPriceList } from '@/domain/price-list/read-price-list';
import { resolveColumns } from '@/domain/price-list/resolve-columns';
import { fetchTirePrices, type PriceListFile } from '@/src/api/price-list';
import { useShopId } from '@/src/auth/useSession';
import { useFormAction } from '@/src/hooks/useZodForm';
import { ActionButton } from '../ui/ActionButton';
import { Alert } from '../ui/Alert';
import { RadioChips } from '../ui/Chips';
import { DiscardSheet } from '../ui/DiscardSheet';
import { Screen } from '../ui/Screen';
import { ColumnMapping } from './ColumnMapping';
import { ImportOptionFields } from './ImportOptionFields';

interface ImportChoicesStepProps {
  file: PriceListFile;
  form: UseFormReturn<ImportFormValues, unknown, ImportChoices>;
  onPlanned: (choices: ImportChoices, plan: ImportPlan) => void;
  onBack: () => void;
}

export function ImportChoicesStep({
  file,
  form,
  onPlanned,
  onBack,
}: ImportChoicesStepProps): ReactNode {
  const { t } = useTranslation();
  const shopId = useShopId();
  const { isDirty } = form.formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const sheetIndex = useWatch({ control: form.control, name: 'sheetIndex' });
  const columns = useWatch({ control: form.control, name: 'columns' });
  const sheet = findChosenSheet(file.sheets, sheetIndex);
  const resolved = useMemo(() => sheet && resolveColumns(sheet, { columns }), [sheet, columns]);

  function showOpenChoice(kind: OpenChoice['kind'] | undefined): void {
    if (kind === 'markup') {
      form.setError(
        'markupPercent',
        { message: 'prices.import.markupNeeded' },
        { shouldFocus: true },
      );
    } else if (kind === 'default-stock') {
      form.setError(
        'defaultStock',
        { message: 'prices.import.stockNeeded' },
        { shouldFocus: true },
      );
    } else {
      throw new DomainError('prices.errors.choiceNeeded');
    }
  }
  const preview = useFormAction(form, async (choices) => {
    const [currentPrices, result] = await Promise.all([
      fetchTirePrices(shopId),
      readPriceList(file.sheets, choices),
    ]);
    if ('openChoices' in result) showOpenChoice(result.openChoices[0]?.kind);
    else onPlanned(choices, planImport(currentPrices, result));
  });

  function setColumns(newColumns: typeof columns): void {
    form.setValue('columns', newColumns, { shouldDirty: true });
    preview.clearError();
  }

  return (
    <Screen
      eyebrow={t('prices.import.title')}
      title={t('prices.import.checkTitle')}
      detail={file.name}
      hasUnsavedChanges={isDirty}
      onBack={isDirty ? () => setIsConfirmingDiscard(true) : onBack}
      footer={<ActionButton label={t('prices.import.preview')} icon="eye" action={preview} />}
    >
      {file.rememberedChoices && <Alert message={t('prices.import.remembered')} />}
      {file.sheets.length > 1 && (
        <RadioChips
          label={t('prices.import.sheetQuestion')}
          options={file.sheets.map(({ name, rows }, value) => ({
            value,
            label: t('prices.import.sheet', { name, count: rows.length }),
          }))}
          value={sheetIndex}
          onChange={(index) => {
            form.setValue('sheetIndex', index);
            setColumns({});
          }}
        />
      )}
      {resolved && (
        <>
          <ColumnMapping
            resolved={resolved}
            onChange={(field, index) => setColumns({ ...columns, [field]: index })}
          />
          <ImportOptionFields control={form.control} openChoices={resolved.openChoices} />
        </>
      )}
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onBack} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </Screen>
  );
}
