import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getServicePagesPath, type ServicePage } from '@/domain/providers/service-page';
import {
  getServicePageFormValues,
  servicePageFormSchema,
} from '@/domain/providers/service-page-form';
import { deleteServicePage, saveServicePage } from '@/src/api/providers';
import { useShopId } from '@/src/auth/useSession';
import { ActionButton } from '@/src/components/ui/ActionButton';
import { Alert } from '@/src/components/ui/Alert';
import { ConfirmButton } from '@/src/components/ui/Confirm';
import { FormTextField } from '@/src/components/ui/FormFields';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { showToast } from '@/src/components/ui/Toast';
import { CategoryField } from '@/src/components/work-terms/CategoryField';
import { DurationField } from '@/src/components/work-terms/DurationField';
import { GuaranteeField } from '@/src/components/work-terms/GuaranteeField';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useLiveDocument } from '@/src/hooks/useLive';
import { useShop } from '@/src/hooks/useShop';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { useFormat } from '@/src/i18n/useFormat';
import { createId } from '@/src/services/create-id';

function usePriceHint(): string {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const shop = useShop().data;
  return shop?.mobile && shop.calloutCents > 0
    ? t('providers.editor.priceHintWithCallout', { price: formatMoney(shop.calloutCents) })
    : t('providers.editor.priceHint');
}

function ServicePageEditor({ servicePage }: { servicePage?: ServicePage }): ReactNode {
  const { t } = useTranslation();
  const shopId = useShopId();
  const goBack = useGoBack();
  const priceHint = usePriceHint();
  const [id] = useState(() => servicePage?.id ?? createId());
  const form = useZodForm(servicePageFormSchema, getServicePageFormValues(servicePage));
  const save = useFormAction(form, async (terms) => {
    await saveServicePage({ ...terms, id, shopId });
    showToast(t('common.saved'));
    goBack();
  });
  // Also reported beside the button, because the invalid field may be scrolled out of view.
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;

  return (
    <Screen
      eyebrow={t('providers.list.title')}
      title={t(servicePage ? 'providers.editor.edit' : 'providers.editor.add')}
      detail={servicePage && t('providers.editor.editDetail')}
      hasUnsavedChanges={form.formState.isDirty && !save.isPending}
      footer={
        <>
          {hasFieldErrors && <Alert tone="danger" message={t('common.errors.inputInvalid')} />}
          <ActionButton label={t('common.save')} icon="check" action={save} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('providers.editor.title')}
        placeholder={t('providers.editor.titleExample')}
      />
      <CategoryField control={form.control} name="category" />
      <FormTextField
        control={form.control}
        name="price"
        label={t('providers.editor.price')}
        hint={priceHint}
        inputMode="decimal"
      />
      <FormTextField
        control={form.control}
        name="included"
        label={t('providers.service.included')}
        hint={t('providers.editor.includedHint')}
        multiline
        numberOfLines={5}
      />
      <DurationField control={form.control} name="durationMin" />
      <GuaranteeField control={form.control} name="guaranteeMonths" />
      {servicePage && (
        <ConfirmButton
          label={t('providers.editor.delete')}
          icon="trash-2"
          title={t('providers.editor.deleteTitle')}
          message={t('providers.editor.deleteMessage')}
          onConfirm={() => deleteServicePage(servicePage).then(goBack)}
        />
      )}
    </Screen>
  );
}

export function ServicePageEditorScreen({
  route,
}: StaticScreenProps<{ servicePageId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const servicePageId = route.params?.servicePageId ?? null;
  const servicePage = useLiveDocument(getServicePagesPath(useShopId()), servicePageId);
  if (!servicePageId) return <ServicePageEditor />;
  return (
    <LoadedScreen source={servicePage} title={t('providers.editor.edit')}>
      {(data) => <ServicePageEditor servicePage={data} />}
    </LoadedScreen>
  );
}
