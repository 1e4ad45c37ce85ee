import { zProcessInput } from '@/lib/api/generated/zod.gen';

export const PROCESS_ICONS = zProcessInput.shape.icon.unwrap().options;

export type ProcessIconName = (typeof PROCESS_ICONS)[number];

/** Returns the default icon for a `name` that this version of the app does not know. */
export function resolveProcessIcon(name: string | undefined): ProcessIconName {
  return PROCESS_ICONS.find((icon) => icon === name) ?? 'description';
}
