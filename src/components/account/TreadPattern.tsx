import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { LogoMark } from '../ui/Logo';

const BLOCK_OPACITIES = [0.06, 0.12, 0.2, 0.32, 0.48, 0.7];
const ROW_SKEWS = ['28deg', '-28deg'];
// In a lower window the picture would push Welcome's second button out of view.
const MIN_WINDOW_HEIGHT = 720;

/** Welcome's picture: the wheel, with the track that it has left. */
export function TreadPattern(): ReactNode {
  const { height } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHT) return <View className="grow" />;
  return (
    <View
      aria-hidden
      className="grow flex-row items-center justify-center gap-6 overflow-hidden py-4"
    >
      <View className="gap-1.5">
        {ROW_SKEWS.map((skewX) => (
          <View key={skewX} className="flex-row gap-2.5">
            {BLOCK_OPACITIES.map((opacity) => (
              <View
                key={opacity}
                className="h-9 w-3 rounded-sm bg-accent"
                style={{ opacity, transform: [{ skewX }] }}
              />
            ))}
          </View>
        ))}
      </View>
      <LogoMark size={136} />
    </View>
  );
}
