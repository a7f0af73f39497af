import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '@/src/hooks/useReducedMotion';
import { playTapFeedback } from '@/src/services/haptics';
import { getKeyboardProps } from './control-props';

interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a press scale and a haptic tick. */
export function Touchable({
  onPress,
  role = 'button',
  disabled,
  style,
  ...props
}: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const pressedStyle = { opacity: 0.85, transform: [{ scale: isMotionReduced ? 1 : 0.97 }] };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => {
        playTapFeedback();
        onPress();
      }}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && pressedStyle, disabled && { opacity: 0.5 }]}
      {...(!disabled && getKeyboardProps(role, onPress))}
      {...props}
    />
  );
}
