import type { ReactNode } from 'react';
import { View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';
import { colors } from '../constants/theme';

const QR_CODE_SIZE = 200;

/** Dark on light with a margin, as scanners need. `label` is read by screen readers. */
export function QrCode({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} className="self-center rounded-lg bg-text p-5">
      <QrCodeSvg
        value={value}
        size={QR_CODE_SIZE}
        color={colors.page}
        backgroundColor={colors.text}
      />
    </View>
  );
}
