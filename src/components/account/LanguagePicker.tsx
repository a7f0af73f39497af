import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGES, type Language } from '@/domain/common/languages';
import { useAction } from '@/src/hooks/useAction';
import { chooseLanguage, LANGUAGE_NAMES, useLanguage } from '@/src/i18n/language';
import { ErrorAlert } from '../ui/Alert';
import { Button } from '../ui/Button';
import { RadioChips } from '../ui/Chips';
import { Sheet } from '../ui/Sheet';

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const choose = useAction(async (chosenLanguage: Language) => {
    await chooseLanguage(chosenLanguage);
    setIsOpen(false);
  });

  return (
    <>
      <Button
        label={LANGUAGE_NAMES[language]}
        accessibilityLabel={t('account.currentLanguage', { language: LANGUAGE_NAMES[language] })}
        icon="globe"
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('account.language')} onClose={() => setIsOpen(false)}>
          <RadioChips
            label={t('account.language')}
            isLabelHidden
            isStretched
            chipClassName="min-w-[30%]"
            options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
            value={language}
            onChange={choose.run}
          />
          <ErrorAlert error={choose.error} />
        </Sheet>
      )}
    </>
  );
}
