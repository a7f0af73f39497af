import type { PropsWithChildren } from 'react';
import type { PadPoint } from '@/domain/jobs/signature';

export interface DrawingSurfaceProps extends PropsWithChildren {
  onStrokeStart: (point: PadPoint) => void;
  onStrokeMove: (point: PadPoint) => void;
}
