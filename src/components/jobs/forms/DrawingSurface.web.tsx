import type { PointerEvent, ReactNode } from 'react';
import type { PadPoint } from '@/domain/jobs/signature';
import type { DrawingSurfaceProps } from './drawing-surface-props';

function getPoint({ currentTarget, clientX, clientY }: PointerEvent): PadPoint {
  const { left, top, width, height } = currentTarget.getBoundingClientRect();
  return { x: (clientX - left) / width, y: (clientY - top) / height };
}

/** Pointer events keep the gesture library out of the web bundle. */
export function DrawingSurface({
  onStrokeStart,
  onStrokeMove,
  children,
}: DrawingSurfaceProps): ReactNode {
  function handlePointerDown(event: PointerEvent): void {
    event.currentTarget.setPointerCapture(event.pointerId);
    onStrokeStart(getPoint(event));
  }

  function handlePointerMove(event: PointerEvent): void {
    if (event.currentTarget.hasPointerCapture(event.pointerId)) onStrokeMove(getPoint(event));
  }

  return (
    <div
      style={{ touchAction: 'none', userSelect: 'none', cursor: 'crosshair' }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
    >
      {children}
    </div>
  );
}
