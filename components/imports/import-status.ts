import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { ImportJob } from '@/lib/api/generated';

export function getImportTile({ status, importedCount }: ImportJob): { icon: IconName; tone: Tone } {
  if (status === 'failed') return { icon: 'error', tone: 'danger' };
  if (status !== 'completed') return { icon: 'cloud-upload', tone: 'info' };
  return importedCount > 0 ? { icon: 'check-circle', tone: 'success' } : { icon: 'warning', tone: 'warning' };
}
