import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/feedback/banner';
import { ErrorState } from '@/components/ui/feedback/error-state';
import { ForbiddenState } from '@/components/ui/feedback/forbidden-state';
import { OfflineState } from '@/components/ui/feedback/offline-state';
import { SkeletonList } from '@/components/ui/feedback/skeleton';
import { getErrorMessage, parseApiError } from '@/lib/api/errors';

type QueryContentProps<Data> = {
  query: { data: Data | undefined; error: Error | null; isFetching: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Renders a query's data, or its loading, offline, forbidden or error state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  const { data, error, isFetching, refetch } = query;
  const { status, isNetworkError } = parseApiError(error);

  if (status === 403) return <ForbiddenState />;
  if (data !== undefined) {
    return (
      <>
        {error && <Banner tone="danger" message={getErrorMessage(error)} onRetry={refetch} />}
        {children(data)}
      </>
    );
  }
  if (!error) return <SkeletonList rowCount={3} />;
  if (isNetworkError) return <OfflineState onRetry={refetch} isRetrying={isFetching} />;
  return <ErrorState onRetry={refetch} isRetrying={isFetching} />;
}
