import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/feedback/error-state';
import { ForbiddenState } from '@/components/ui/feedback/forbidden-state';
import { OfflineState } from '@/components/ui/feedback/offline-state';
import { Skeleton, SkeletonList } from '@/components/ui/feedback/skeleton';
import { Screen } from '@/components/ui/layout/screen';
import { useRecord } from '@/hooks/records/use-record';
import type { LocalRecord } from '@/lib/records/local-record';

export type LoadedRecord = { record: LocalRecord; error: Error | null; refetch: () => Promise<unknown> };

type RecordLoaderProps = { recordId: string; children: (loadedRecord: LoadedRecord) => ReactNode };

/** Renders `children` with the record, or a screen that says why there is none. */
export function RecordLoader({ recordId, children }: RecordLoaderProps) {
  const { record, isLoading, isForbidden, error, refetch } = useRecord(recordId);
  if (record) return children({ record, error, refetch });

  function renderState() {
    if (isForbidden) return <ForbiddenState />;
    if (isLoading) {
      return (
        <>
          <Skeleton className="h-4 w-40" />
          <Skeleton className="h-8 w-64" />
          <SkeletonList rowCount={4} />
        </>
      );
    }
    return error ? <ErrorState onRetry={refetch} /> : <OfflineState onRetry={refetch} />;
  }

  return <Screen back={{ fallbackHref: '/records' }}>{renderState()}</Screen>;
}
