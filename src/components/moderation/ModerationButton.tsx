import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentLocator } from '@/domain/moderation/report';
import { callServer } from '@/src/api/call-server';
import { ConfirmSheet } from '../ui/Confirm';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toast';
import { ReportSheet } from './ReportSheet';

interface ModerationButtonProps {
  content: ContentLocator;
  authorName: string;
}

/** Offers to report `content` or to block its author. */
export function ModerationButton({ content, authorName: name }: ModerationButtonProps): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | 'block' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const blockEffect = t(`chat.moderation.blockEffect.${content.type}`);

  async function blockAuthor(): Promise<void> {
    await callServer('blockAuthor', { content });
    showToast(t('chat.moderation.blocked'));
  }

  return (
    <>
      <IconButton
        icon="flag"
        tone="muted"
        label={t('chat.moderation.open')}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <Sheet title={t('chat.moderation.open')} onClose={closeSheet}>
          <ListRow
            icon="flag"
            title={t('chat.moderation.report')}
            detail={t('chat.moderation.reportDetail', { name })}
            onPress={() => setOpenSheet('report')}
          />
          <ListRow
            icon="slash"
            iconTone="danger"
            title={t('chat.moderation.block')}
            detail={blockEffect}
            onPress={() => setOpenSheet('block')}
          />
        </Sheet>
      )}
      {openSheet === 'report' && <ReportSheet content={content} onClose={closeSheet} />}
      {openSheet === 'block' && (
        <ConfirmSheet
          title={t('chat.moderation.blockTitle', { name })}
          message={blockEffect}
          confirmLabel={t('chat.moderation.block')}
          onConfirm={blockAuthor}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
