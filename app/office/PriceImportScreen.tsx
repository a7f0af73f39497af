import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportChoices } from '@/domain/price-list/import-choices';
import type { ImportPlan } from '@/domain/price-list/import-plan';
import { MAX_PRICE_LIST_ROWS } from '@/domain/price-list/sheet';
import { loadPriceListFile, type PriceListFile } from '@/src/api/price-list';
import { useShopId } from '@/src/auth/useSession';
import { ImportChoicesStep } from '@/src/components/price-list/ImportChoicesStep';
import { ImportPreviewStep } from '@/src/components/price-list/ImportPreviewStep';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { useAction } from '@/src/hooks/useAction';
import { useGoBack } from '@/src/hooks/useGoBack';
import { pickFile } from '@/src/services/pick-file';

/** Three steps: choose a file, check its columns, then preview and import. */
export function PriceImportScreen(): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const shopId = useShopId();
  const [file, setFile] = useState<PriceListFile | null>(null);
  const [choices, setChoices] = useState<ImportChoices>({});
  const [plan, setPlan] = useState<ImportPlan | null>(null);

  const chooseFile = useAction(async () => {
    const pickedFile = await pickFile();
    if (!pickedFile) return;
    const loadedFile = await loadPriceListFile(shopId, pickedFile);
    setChoices(loadedFile.rememberedChoices ?? {});
    setPlan(null);
    setFile(loadedFile);
  });

  if (file && plan) {
    return (
      <ImportPreviewStep
        plan={plan}
        layoutKey={file.layoutKey}
        choices={choices}
        onBack={() => setPlan(null)}
        onImported={goBack}
      />
    );
  }
  if (file) {
    return (
      <ImportChoicesStep
        file={file}
        initialChoices={choices}
        onBack={() => setFile(null)}
        onPlanned={(newChoices, newPlan) => {
          setChoices(newChoices);
          setPlan(newPlan);
        }}
      />
    );
  }
  return (
    <Screen
      eyebrow={t('office.menu.PriceList.title')}
      title={t('prices.import.title')}
      detail={t('prices.import.detail')}
      footer={
        <ActionButton label={t('prices.import.chooseFile')} icon="file-plus" action={chooseFile} />
      }
    >
      <EmptyState
        icon="file-text"
        title={t('prices.import.formats')}
        detail={t('prices.import.formatsDetail', { rowLimit: MAX_PRICE_LIST_ROWS })}
      />
    </Screen>
  );
}
