import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '@/domain/jobs/signature';
import { colors } from '@/src/constants/theme';

const BASELINE_Y = SIGNATURE_HEIGHT * 0.78;
const BASELINE_INSET = 24;

export function SignatureImage({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="pointer-events-none w-full max-w-lg rounded-md bg-text"
      style={{ aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Line
          x1={BASELINE_INSET}
          x2={SIGNATURE_WIDTH - BASELINE_INSET}
          y1={BASELINE_Y}
          y2={BASELINE_Y}
          stroke={colors.muted}
        />
        {value !== '' && (
          <Path
            d={value}
            fill="none"
            stroke={colors.page}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}
