import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { formatZipList, removeZips, zipListSchema } from '@/domain/shops/coverage';
import type { Shop } from '@/domain/shops/shop';
import { requireKnownZips } from '@/src/api/shops';
import { MapView } from '@/src/components/maps/MapView';
import { CoveredTowns } from '@/src/components/shops/CoveredTowns';
import { RadiusForm } from '@/src/components/shops/RadiusForm';
import { SettingsForm } from '@/src/components/shops/SettingsForm';
import { useLiveForm } from '@/src/components/shops/useLiveForm';
import { ZipListField } from '@/src/components/shops/ZipListField';
import { Loaded } from '@/src/components/ui/Loaded';
import { LoadedScreen } from '@/src/components/ui/Screen';
import { useShop } from '@/src/hooks/useShop';
import { useZipList } from '@/src/hooks/useZipList';

const formSchema = z.object({ coverageZips: zipListSchema });

function CoverageEditor({ shop }: { shop: Shop }): ReactNode {
  const { t } = useTranslation();
  const { lat, lon, zip } = shop.location;
  const form = useLiveForm(formSchema, { coverageZips: formatZipList(shop.coverageZips) });
  const text = useWatch({ control: form.control, name: 'coverageZips' });
  const { lookup } = useZipList(text);

  function setText(newText: string): void {
    form.setValue('coverageZips', newText, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <SettingsForm
      shop={shop}
      title={t('office.menu.Coverage.title')}
      detail={t('office.coverage.detail')}
      form={form}
      getChanges={async (changes) => {
        await requireKnownZips(changes.coverageZips);
        return changes;
      }}
    >
      <RadiusForm centerZip={zip} onApply={(zips) => setText(formatZipList(zips))} />
      <MapView
        label={t('office.coverage.map')}
        markers={[{ id: shop.id, lat, lon, label: shop.name, icon: 'home', tone: 'accent' }]}
        highlightedAreas={lookup.data?.areas}
      />
      <ZipListField control={form.control} name="coverageZips" label={t('office.coverage.zips')} />
      <Loaded source={lookup}>
        {({ areas }) => (
          <CoveredTowns areas={areas} onRemove={(zips) => setText(removeZips(text, zips))} />
        )}
      </Loaded>
    </SettingsForm>
  );
}

export function CoverageScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadedScreen source={useShop()} title={t('office.menu.Coverage.title')}>
      {(shop) => <CoverageEditor shop={shop} />}
    </LoadedScreen>
  );
}
