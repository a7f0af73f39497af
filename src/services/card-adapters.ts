import type { ComponentType } from 'react';

export interface CardFieldProps {
  /** Receives the processor's token once the card is complete, and null whenever it is not. */
  onTokenChange: (token: string | null) => void;
}

export interface TapReaderProps {
  /** Names the payment at the processor, which fixes the amount. */
  readerToken: string;
  /** Called when the reader has finished with a card. The server then fetches the outcome. */
  onRead: () => unknown;
}

/** The processor's own components. A card number stays inside them. */
export interface CardAdapters {
  CardField?: ComponentType<CardFieldProps>;
  /** Reads a contactless card while it is mounted. */
  TapReader?: ComponentType<TapReaderProps>;
}
