import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  /** What a screen reader announces in place of the content. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be pressed. The caller ensures a 48 dp target, with `hitSlop` if needed. */
export function Touchable({ label, role = 'button', className = '', ...pressableProps }: TouchableProps) {
  return <Pressable role={role} aria-label={label} className={`active:opacity-70 ${className}`} {...pressableProps} />;
}
