import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFormSchema, type ContentLocator } from '@/domain/moderation/report';
import { callServer } from '@/src/api/call-server';
import { useAction } from '@/src/hooks/useAction';
import { useZodForm } from '@/src/hooks/useZodForm';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FormSheet } from '../ui/FormSheet';
import { ListRow } from '../ui/ListRow';
import { showToast } from '../ui/Toast';
import { ReportForm } from './ReportForm';

export interface ModerationSheetProps {
  content: ContentLocator;
  authorName: string;
  onClose: () => void;
}

/** The steps share one sheet, as iOS cannot present a modal while it dismisses another. */
export function ModerationSheet({
  content,
  authorName: name,
  onClose,
}: ModerationSheetProps): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu');
  const reportForm = useZodForm(reportFormSchema, { reason: 'abuse', comment: '' });
  const block = useAction(async () => {
    await callServer('blockAuthor', { content });
    showToast(t('chat.moderation.blocked'));
    onClose();
  });
  const blockEffect = t(`chat.moderation.blockEffect.${content.type}`);
  const titles = {
    menu: t('chat.moderation.open'),
    report: t('chat.moderation.report'),
    block: t('chat.moderation.blockTitle', { name }),
  };

  return (
    <FormSheet title={titles[step]} isDirty={reportForm.formState.isDirty} onClose={onClose}>
      {step === 'menu' && (
        <>
          <ListRow
            icon="flag"
            title={titles.report}
            detail={t('chat.moderation.reportDetail', { name })}
            onPress={() => setStep('report')}
          />
          <ListRow
            icon="slash"
            iconTone="danger"
            title={t('chat.moderation.block')}
            detail={blockEffect}
            onPress={() => setStep('block')}
          />
        </>
      )}
      {step === 'report' && <ReportForm form={reportForm} content={content} onSent={onClose} />}
      {step === 'block' && (
        <>
          <AppText tone="muted">{blockEffect}</AppText>
          <ActionButton
            label={t('chat.moderation.block')}
            icon="slash"
            variant="danger"
            action={block}
          />
        </>
      )}
    </FormSheet>
  );
}
