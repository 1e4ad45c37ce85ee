import type { ComponentProps } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import type { Tone } from '@/constants/theme';
import type { Process } from '@/lib/api/generated';
import { resolveProcessIcon } from '@/lib/processes/process-icons';

export const TONE_BY_PROCESS_COLOR: Record<Process['color'], Tone> = {
  orange: 'accent',
  yellow: 'warning',
  green: 'success',
  blue: 'info',
  red: 'danger',
  gray: 'neutral',
};

type ProcessIconProps = Pick<ComponentProps<typeof IconTile>, 'size'> & {
  /** Undefined for a process that the member can no longer access. */
  process: Pick<Process, 'icon' | 'color'> | undefined;
};

export function ProcessIcon({ process, size }: ProcessIconProps) {
  return (
    <IconTile
      icon={resolveProcessIcon(process?.icon)}
      tone={TONE_BY_PROCESS_COLOR[process?.color ?? 'gray']}
      size={size}
    />
  );
}
