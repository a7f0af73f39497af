import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import type { DrawingSurfaceProps } from './drawing-surface-props';

/** A native gesture takes the touch, since iOS lets a scroll view cancel a JavaScript responder. */
export function DrawingSurface({
  onStrokeStart,
  onStrokeMove,
  children,
}: DrawingSurfaceProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const pan = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(({ x, y }) => onStrokeStart({ x: x / width, y: y / height }))
    .onUpdate(({ x, y }) => onStrokeMove({ x: x / width, y: y / height }));
  return (
    <GestureHandlerRootView style={{ width: '100%' }}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
