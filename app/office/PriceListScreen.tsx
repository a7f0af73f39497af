import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { exportPriceListCsv } from '@/domain/price-list/export-csv';
import { isLowOnStock, sortPrices } from '@/domain/price-list/search-prices';
import type { TirePrice } from '@/domain/tires/tire-price';
import { fetchTirePrices } from '@/src/api/price-list';
import { useShopId } from '@/src/auth/useSession';
import { PriceRow } from '@/src/components/price-list/PriceRow';
import { PriceSheet } from '@/src/components/price-list/PriceSheet';
import { usePriceList } from '@/src/components/price-list/usePriceList';
import { ErrorAlert } from '@/src/components/ui/Alert';
import { Button } from '@/src/components/ui/Button';
import { RadioChips } from '@/src/components/ui/Chips';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { Pill } from '@/src/components/ui/Pill';
import { TextField } from '@/src/components/ui/TextField';
import { useAction } from '@/src/hooks/useAction';
import { saveFile } from '@/src/services/save-file';

export function PriceListScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shopId = useShopId();
  const [query, setQuery] = useState('');
  const [isLowStockOnly, setIsLowStockOnly] = useState(false);
  const [editor, setEditor] = useState<{ price: TirePrice | null } | null>(null);
  const { priceCount, lowStockCount, matches } = usePriceList(query, isLowStockOnly);
  const hasPrices = priceCount > 0;
  const exportList = useAction(async () => {
    const text = exportPriceListCsv(sortPrices(await fetchTirePrices(shopId)));
    await saveFile({ name: 'lugline-tire-prices.csv', mimeType: 'text/csv', text });
  });
  const lowStockLabel =
    lowStockCount === null
      ? t('prices.lowStock')
      : t('prices.lowStockCount', { number: lowStockCount });

  return (
    <>
      <ListScreen
        eyebrow={t('office.hub.title')}
        title={t('office.menu.PriceList.title')}
        detail={hasPrices ? t('prices.count', { count: priceCount }) : undefined}
        actions={
          hasPrices && (
            <Button
              label={t('prices.export')}
              icon="download"
              variant="secondary"
              size="small"
              isPending={exportList.isPending}
              onPress={exportList.run}
            />
          )
        }
        header={
          hasPrices && (
            <>
              <ErrorAlert error={exportList.error} />
              <TextField
                label={t('prices.search')}
                placeholder={t('prices.search')}
                isLabelHidden
                value={query}
                onChangeText={setQuery}
                autoCorrect={false}
                returnKeyType="search"
                clearButtonMode="while-editing"
              />
              <RadioChips
                label={t('prices.fields.stock')}
                isLabelHidden
                isStretched
                options={[
                  { value: false, label: t('prices.all') },
                  { value: true, label: lowStockLabel },
                ]}
                value={isLowStockOnly}
                onChange={setIsLowStockOnly}
              />
            </>
          )
        }
        source={matches}
        getKey={(price) => `${price.tireSize} ${price.id}`}
        renderItem={(price) => (
          <PriceRow row={price} onPress={() => setEditor({ price })}>
            {price.reserved > 0 && (
              <Pill
                icon="lock"
                tone="info"
                label={t('prices.reservedCount', { number: price.reserved })}
              />
            )}
            {isLowOnStock(price) && (
              <Pill icon="alert-triangle" tone="warning" label={t('prices.lowStock')} />
            )}
          </PriceRow>
        )}
        emptyState={
          hasPrices ? (
            <EmptyState icon="search" title={t('prices.noMatches')} />
          ) : (
            <EmptyState
              icon="disc"
              title={t('prices.empty.title')}
              detail={t('prices.empty.detail')}
            />
          )
        }
        footer={
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              label={t('prices.import.title')}
              icon="upload"
              variant={hasPrices ? 'secondary' : 'primary'}
              className="grow"
              onPress={() => navigation.navigate('PriceImport')}
            />
            <Button
              label={t('prices.add')}
              icon="plus"
              variant={hasPrices ? 'primary' : 'secondary'}
              className="grow"
              onPress={() => setEditor({ price: null })}
            />
          </View>
        }
      />
      {editor && <PriceSheet price={editor.price} onClose={() => setEditor(null)} />}
    </>
  );
}
