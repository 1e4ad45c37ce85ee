import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps } from 'react';

import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import type { Tone } from '@/constants/theme';
import type { Process } from '@/lib/api/generated';

export const TONE_BY_PROCESS_COLOR: Record<Process['color'], Tone> = {
  orange: 'accent',
  yellow: 'warning',
  green: 'success',
  blue: 'info',
  red: 'danger',
  gray: 'neutral',
};

function isIconName(name: string): name is IconName {
  return name in MaterialIcons.glyphMap;
}

type ProcessIconProps = Pick<ComponentProps<typeof IconTile>, 'size'> & {
  /** Undefined for a process that the member can no longer access. */
  process: Pick<Process, 'icon' | 'color'> | undefined;
};

export function ProcessIcon({ process, size }: ProcessIconProps) {
  const icon = process && isIconName(process.icon) ? process.icon : 'description';
  return <IconTile icon={icon} tone={TONE_BY_PROCESS_COLOR[process?.color ?? 'gray']} size={size} />;
}
