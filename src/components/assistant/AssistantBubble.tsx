import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../ui/AppText';

/** One message of the conversation: the assistant's, or with `isOwn` the customer's. */
export function AssistantBubble({
  text,
  isOwn = false,
}: {
  text: string;
  isOwn?: boolean;
}): ReactNode {
  return (
    <View
      className={`max-w-[88%] rounded-2xl px-3.5 py-2.5 ${isOwn ? 'self-end bg-accent' : 'self-start bg-card'}`}
    >
      <AppText tone={isOwn ? 'onAccent' : 'neutral'} selectable>
        {text}
      </AppText>
    </View>
  );
}
