import { useFontScale } from '@/hooks/ui/use-font-scale';

/** From this system text size, a phone is too narrow for two texts side by side. */
const LARGE_FONT_SCALE = 1.5;

export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
