import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { sampleRequestSchema, type RuleTestResult } from '@/domain/auto-quotes/rule-test';
import type { Shop } from '@/domain/shops/shop';
import { callServer } from '@/src/api/call-server';
import { useFormAction, useZodForm } from '@/src/hooks/useZodForm';
import { useLanguage } from '@/src/i18n/language';
import { PlaceChips } from '../bookings/PlaceChips';
import { ActionButton } from '../ui/ActionButton';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormFields';
import { Sheet } from '../ui/Sheet';
import { RuleSwitch } from './RuleSwitch';
import { RuleTestOutcome } from './RuleTestOutcome';
import type { RuleEditor } from './useRuleEditor';

interface RuleTestSheetProps {
  editor: RuleEditor;
  shop: Shop;
  /** The sample is kept while the sheet is closed, for the test after the next edit. */
  isOpen: boolean;
  onClose: () => void;
}

/** Tests the saved rule on a sample request. */
export function RuleTestSheet({ editor, shop, isOpen, onClose }: RuleTestSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [result, setResult] = useState<RuleTestResult | null>(null);
  const form = useZodForm(sampleRequestSchema, {
    text: '',
    zip: shop.coverageZips[0] ?? shop.location.zip,
    installPlace: shop.mobile ? 'home' : 'shop',
  });
  const { control } = form;
  const { field: placeField } = useController({ control, name: 'installPlace' });
  const test = useFormAction(form, async (sample) =>
    setResult(await callServer('testRule', { ...sample, ruleId: editor.ruleId, language })),
  );

  function closeSheet(): void {
    setResult(null);
    onClose();
  }

  if (!isOpen) return null;
  return (
    <Sheet title={t('leads.test.title')} onClose={closeSheet}>
      {result ? (
        <>
          <RuleTestOutcome result={result} timeZone={shop.location.timeZone} />
          <RuleSwitch editor={editor} />
          <Button
            label={t('leads.test.again')}
            variant="secondary"
            onPress={() => setResult(null)}
          />
        </>
      ) : (
        <>
          <FormTextField
            control={control}
            name="text"
            label={t('leads.test.text')}
            hint={t('leads.test.textHint')}
            multiline
          />
          <FormTextField
            control={control}
            name="zip"
            label={t('leads.test.zip')}
            inputMode="numeric"
          />
          <PlaceChips
            label={t('requests.details.place')}
            value={placeField.value}
            onChange={placeField.onChange}
          />
          <ActionButton label={t('leads.test.run')} icon="play" action={test} />
        </>
      )}
    </Sheet>
  );
}
