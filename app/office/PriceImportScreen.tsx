import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PRICE_LIST_ROWS } from '@/domain/price-list/sheet';
import { loadPriceListFile, type PriceListFile } from '@/src/api/price-list';
import { useShopId } from '@/src/auth/useSession';
import { ImportSteps } from '@/src/components/price-list/ImportSteps';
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

  const chooseFile = useAction(async () => {
    const pickedFile = await pickFile();
    if (pickedFile) setFile(await loadPriceListFile(shopId, pickedFile));
  });

  if (file) return <ImportSteps file={file} onBack={() => setFile(null)} onImported={goBack} />;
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
