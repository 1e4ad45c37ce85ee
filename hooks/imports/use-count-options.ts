import { useFormatter } from '@/hooks/ui/use-formatter';

/** For a text whose count can reach thousands: `count` selects the plural, and `countText` has grouped digits. */
export function useCountOptions(): (count: number) => { count: number; countText: string } {
  const { formatNumber } = useFormatter();
  return (count) => ({ count, countText: formatNumber(count) });
}
