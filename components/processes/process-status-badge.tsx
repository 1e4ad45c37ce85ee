import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import type { Process } from '@/lib/api/generated';

export function ProcessStatusBadge({ status }: Pick<Process, 'status'>) {
  const { t } = useTranslation('processes');
  return <Badge tone={status === 'published' ? 'success' : 'neutral'} label={t(`status.${status}`)} />;
}
