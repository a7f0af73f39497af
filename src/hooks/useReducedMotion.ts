import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const useReducedMotion = create<boolean>(() => false);

function setReducedMotion(isReduced: boolean): void {
  useReducedMotion.setState(isReduced, true);
}

void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);
