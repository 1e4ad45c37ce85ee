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
  skeleton?: ReactNode;
  /** Shows stored data without an error banner while the server is unreachable. */
  isAvailableOffline?: boolean;
};

/** Renders a query's data, or its loading, offline, forbidden or error state. */
export function QueryContent<Data>({ query, children, skeleton, isAvailableOffline }: QueryContentProps<Data>) {
  const { data, error, isFetching, refetch } = query;
  const { status, isNetworkError } = parseApiError(error);

  if (status === 403) return <ForbiddenState />;
  if (data !== undefined) {
    return (
      <>
        {error && !(isAvailableOffline && isNetworkError) && (
          <Banner tone="danger" message={getErrorMessage(error)} onRetry={refetch} />
        )}
        {children(data)}
      </>
    );
  }
  if (!error) return skeleton ?? <SkeletonList rowCount={3} />;
  if (isNetworkError) return <OfflineState onRetry={refetch} isRetrying={isFetching} />;
  return <ErrorState onRetry={refetch} isRetrying={isFetching} />;
}
