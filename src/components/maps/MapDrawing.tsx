import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import type { Size } from '@/domain/geo/map-camera';

/** An SVG that covers the map, with its origin in the middle. */
export function MapDrawing({ view, children }: PropsWithChildren<{ view: Size }>): ReactNode {
  const { width, height } = view;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        {children}
      </Svg>
    </View>
  );
}
