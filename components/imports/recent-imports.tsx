import { compact } from 'es-toolkit';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getImportTile } from '@/components/imports/import-status';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { useRecentImports } from '@/hooks/imports/use-import-queries';
import { useCountOptions } from '@/hooks/imports/use-count-options';
import { useFormatter } from '@/hooks/ui/use-formatter';

/** The member's imports, into one process if `processId` is given. It renders nothing until there is one. */
export function RecentImports({ processId }: { processId?: string }) {
  const { t } = useTranslation('imports');
  const router = useRouter();
  const { formatRelativeTime } = useFormatter();
  const getCountOptions = useCountOptions();
  const jobs = useRecentImports().data?.filter((job) => !processId || job.processId === processId);
  if (!jobs?.length) return null;

  return (
    <ListGroup caption={t('recent.title')}>
      {jobs.map((job) => (
        <ListRow
          key={job.id}
          leading={<IconTile {...getImportTile(job)} />}
          title={job.fileName}
          subtitle={compact([
            t('recent.imported', getCountOptions(job.importedCount)),
            job.rejectedCount > 0 && t('recent.rejected', getCountOptions(job.rejectedCount)),
            formatRelativeTime(job.createdAt),
          ]).join(' · ')}
          onPress={() => router.push({ pathname: '/imports/[importId]', params: { importId: job.id } })}
        />
      ))}
    </ListGroup>
  );
}
