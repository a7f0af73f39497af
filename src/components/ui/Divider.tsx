import type { ReactNode } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';
import { paperTheme } from '@/src/constants/library-themes';

export function Divider(): ReactNode {
  return <PaperDivider theme={paperTheme} />;
}
