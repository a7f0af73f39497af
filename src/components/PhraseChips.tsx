import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from './ui/Chips';

interface PhraseChipsProps {
  phrases: readonly string[];
  onSelect: (phrase: string) => unknown;
}

/** Phrases to tap instead of typing or saying them. */
export function PhraseChips({ phrases, onSelect }: PhraseChipsProps): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {phrases.map((phrase) => (
        <Chip key={phrase} label={phrase} className="grow" onPress={() => onSelect(phrase)} />
      ))}
    </View>
  );
}
