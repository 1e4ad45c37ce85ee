import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import { mergeClassNames } from '@/lib/ui/class-names';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  className?: string;
};

export function ProgressBar({ progress, label, className }: ProgressBarProps) {
  const percentage = Math.round(clamp(progress || 0, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={mergeClassNames('h-1.5 overflow-hidden rounded-full bg-fill/15', className)}
    >
      <View style={{ width: `${percentage}%` }} className="h-full rounded-full bg-brand" />
    </View>
  );
}
