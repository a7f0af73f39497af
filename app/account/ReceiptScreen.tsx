import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorAlert } from '@/src/components/ui/Alert';
import { Button } from '@/src/components/ui/Button';
import { DetailList } from '@/src/components/ui/DetailList';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { Section } from '@/src/components/ui/Section';
import { TotalBlock } from '@/src/components/ui/TotalBlock';
import { useAction } from '@/src/hooks/useAction';
import { useCallQuery } from '@/src/hooks/useCallQuery';
import { useLanguage } from '@/src/i18n/language';
import { printHtml, savePdf } from '@/src/services/print';

function PrintButtons({ html }: { html: string }): ReactNode {
  const { t } = useTranslation();
  const print = useAction(() => printHtml(html));
  const save = useAction(() => savePdf?.(html));
  return (
    <>
      <ErrorAlert error={print.error ?? save.error} />
      <View className="flex-row gap-3">
        {savePdf && (
          <Button
            label={t('payments.receipt.savePdf')}
            icon="download"
            variant="secondary"
            className="flex-1"
            isPending={save.isPending}
            onPress={save.run}
          />
        )}
        <Button
          label={t(savePdf ? 'payments.receipt.print' : 'payments.receipt.printOrSave')}
          icon="printer"
          className="flex-1"
          isPending={print.isPending}
          onPress={print.run}
        />
      </View>
    </>
  );
}

export function ReceiptScreen({ route }: StaticScreenProps<{ jobId: string }>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const receipt = useCallQuery('getReceipt', { jobId: route.params.jobId, language });
  return (
    <LoadedScreen source={receipt} title={t('payments.receipt.title')}>
      {({ content, html }) => (
        <Screen
          eyebrow={content.businessName}
          title={content.title}
          footer={<PrintButtons html={html} />}
        >
          <TotalBlock label={content.total.label} cents={content.total.amountCents} />
          {content.sections.map(({ title, rows }, index) => (
            <Section key={index} title={title}>
              <DetailList rows={rows} />
            </Section>
          ))}
        </Screen>
      )}
    </LoadedScreen>
  );
}
