import type { ReactNode } from 'react';
import { ErrorAlert } from '@/src/components/ui/Alert';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useAction } from '@/src/hooks/useAction';
import type { TapReaderProps } from '@/src/services/card-adapters';
import { getFunctionUrl, getLocalPorts } from '../local-project';
import { TEST_CARDS, type TestCardName } from '../payments/test-cards';
import { getServerUrl } from './server-url';

/** Stands in for a contactless reader. Like one, it sends the card straight to the processor. */
export function TestTapReader({ readerToken, onRead }: TapReaderProps): ReactNode {
  const tapCard = useAction(async (cardName: TestCardName) => {
    const { hostname, port } = getServerUrl();
    const devUrl = getFunctionUrl(hostname, getLocalPorts(Number(port)), 'dev');
    await fetch(`${devUrl}/processor/reader/${readerToken}`, {
      method: 'POST',
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      body: `cardNumber=${TEST_CARDS[cardName].number}`,
    });
    onRead();
  });
  return (
    <EmptyState icon="wifi" title="Test reader" detail="No real money moves.">
      <ErrorAlert error={tapCard.error} />
      <Button
        label="Tap a good card"
        isPending={tapCard.isPending}
        onPress={() => tapCard.run('approved')}
      />
      <Button
        label="Tap a card with no funds"
        variant="secondary"
        onPress={() => tapCard.run('insufficientFunds')}
      />
    </EmptyState>
  );
}
