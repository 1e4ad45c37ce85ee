import type { Ref } from 'react';
import { Pressable as NativePressable, type PressableProps as NativePressableProps, type View } from 'react-native';

import { mergeClassNames } from '@/lib/ui/class-names';

export type PressableProps = NativePressableProps & { ref?: Ref<View> };

/** The base of every control: a button role, press feedback and a dimmed disabled state. */
export function Pressable({ className, disabled, ...props }: PressableProps) {
  return (
    <NativePressable
      role="button"
      disabled={disabled}
      className={mergeClassNames('active:opacity-60 web:select-none', disabled && 'opacity-40', className)}
      {...props}
    />
  );
}
