import type { ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  BUSINESS_DOCUMENT_ID,
  getBusinessPath,
  hasIdentityChanged,
  shopDetailsSchema,
  type Business,
} from '@/domain/shops/business';
import type { Shop } from '@/domain/shops/shop';
import { callServer } from '@/src/api/call-server';
import { useShopId } from '@/src/auth/useSession';
import { CloseShopButton } from '@/src/components/shops/CloseShopButton';
import { ShopDetailsFields } from '@/src/components/shops/ShopDetailsFields';
import { useFinishEditing } from '@/src/components/shops/useFinishEditing';
import { useLiveForm } from '@/src/components/shops/useLiveForm';
import { useVerification } from '@/src/components/shops/useVerification';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Alert } from '@/src/components/ui/Alert';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { useLiveDocument } from '@/src/hooks/useLive';
import { useShop } from '@/src/hooks/useShop';
import { useFormAction } from '@/src/hooks/useZodForm';

const formSchema = z.object({ details: shopDetailsSchema });

function ShopDetailsEditor({ shop, business }: { shop: Shop; business: Business }): ReactNode {
  const { t } = useTranslation();
  const finishEditing = useFinishEditing();
  const savedDetails = { ...business, name: shop.name, zip: shop.location.zip };
  const form = useLiveForm(formSchema, { details: savedDetails });
  const typedDetails = useWatch({ control: form.control, name: 'details' });
  const hasVerification = useVerification().data?.status === 'pending' || shop.verified;

  const save = useFormAction(form, async ({ details }) => {
    await callServer('updateShopDetails', details);
    form.reset({ details });
    finishEditing();
  });

  return (
    <Screen
      eyebrow={t('office.hub.title')}
      title={t('office.menu.ShopDetails.title')}
      detail={t('office.details.detail')}
      hasUnsavedChanges={form.formState.isDirty && !save.isPending}
      footer={
        <>
          {hasVerification && hasIdentityChanged(savedDetails, typedDetails) && (
            <Alert tone="warning" message={t('office.details.clearsVerification')} />
          )}
          <ActionButton label={t('common.save')} icon="check" action={save} />
        </>
      }
    >
      <FormProvider {...form}>
        <ShopDetailsFields />
      </FormProvider>
      <CloseShopButton />
    </Screen>
  );
}

export function ShopDetailsScreen(): ReactNode {
  const { t } = useTranslation();
  const business = useLiveDocument(getBusinessPath(useShopId()), BUSINESS_DOCUMENT_ID);
  const title = t('office.menu.ShopDetails.title');
  return (
    <LoadedScreen source={useShop()} title={title}>
      {(shop) => (
        <LoadedScreen source={business} title={title}>
          {(details) => <ShopDetailsEditor shop={shop} business={details} />}
        </LoadedScreen>
      )}
    </LoadedScreen>
  );
}
