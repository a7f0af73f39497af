import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { playTapFeedback } from '@/src/services/haptics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { Speech } from './useSpeech';

const HOLD_DELAY_MS = 250;
/** How far a thumb may drift off the button before the hold ends. */
const HOLD_RETENTION_OFFSET = 120;

const SIZE_CLASSES = { icon: 'h-11 w-11', large: 'min-h-20 px-4 py-2' };

interface MicrophoneButtonProps {
  speech: Speech;
  /** `large` has a label and suits a gloved thumb. */
  size?: keyof typeof SIZE_CLASSES;
}

/**
 * Records while it is held. A tap toggles the recording, because a screen reader cannot hold.
 * Renders nothing where there is no recognizer.
 */
export function MicrophoneButton({ speech, size = 'icon' }: MicrophoneButtonProps): ReactNode {
  const { t } = useTranslation();
  const isHeld = useRef(false);
  if (!speech.isAvailable) return null;

  const { isListening } = speech;
  const label = t(isListening ? 'voice.speech.listening' : 'voice.speech.hold');
  const tone = isListening ? 'onAccent' : 'accent';

  function startListening(): void {
    playTapFeedback();
    void speech.startListening();
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={t('voice.speech.tapHint')}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={HOLD_RETENTION_OFFSET}
      onPress={isListening ? speech.stopListening : startListening}
      onLongPress={() => {
        isHeld.current = true;
        startListening();
      }}
      onPressOut={() => {
        if (isHeld.current) speech.stopListening();
        isHeld.current = false;
      }}
      className={`select-none flex-row items-center justify-center gap-3 rounded-lg border border-accent ${SIZE_CLASSES[size]} ${isListening ? 'bg-accent' : 'bg-accent/12'}`}
    >
      <Icon name="mic" size={size === 'large' ? 28 : 20} tone={tone} />
      {size === 'large' && (
        <AppText variant="large" tone={tone} isBold className="shrink">
          {label}
        </AppText>
      )}
    </Pressable>
  );
}
