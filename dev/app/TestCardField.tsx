import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/src/components/ui/Chips';
import { TextField } from '@/src/components/ui/TextField';
import type { CardFieldProps } from '@/src/services/card-adapters';
import { findTestCardByNumber, getTestCardToken, TEST_CARDS } from '../payments/test-cards';

const CARD_NUMBER_LENGTH = 16;

/** Stands in for a processor's card field. It turns a test card's number into its token. */
export function TestCardField({ onTokenChange }: CardFieldProps): ReactNode {
  const [cardNumber, setCardNumber] = useState('');
  const isComplete = cardNumber.replace(/\D/g, '').length >= CARD_NUMBER_LENGTH;
  const isUnknown = isComplete && !findTestCardByNumber(cardNumber);

  function changeCardNumber(text: string): void {
    setCardNumber(text);
    const cardName = findTestCardByNumber(text);
    onTokenChange(cardName ? getTestCardToken(cardName) : null);
  }

  return (
    <View className="gap-2">
      <TextField
        label="Card number"
        hint="Test processor: no real money moves. Type 4242 4242 4242 4242 or pick a card."
        error={isUnknown ? 'Only the test cards work here.' : undefined}
        inputMode="numeric"
        autoComplete="off"
        value={cardNumber}
        onChangeText={changeCardNumber}
      />
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2">
        {Object.values(TEST_CARDS).map(({ number, label }) => (
          <Chip
            key={number}
            label={label}
            isSelected={number === cardNumber}
            onPress={() => changeCardNumber(number)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
