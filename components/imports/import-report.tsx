import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ImportSummary } from '@/components/imports/import-summary';
import { RejectedRowCard } from '@/components/imports/rejected-row-card';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { SkeletonList } from '@/components/ui/feedback/skeleton';
import { VirtualList } from '@/components/ui/lists/virtual-list';
import { SectionCaption } from '@/components/ui/section-caption';
import { useCountOptions } from '@/hooks/imports/use-count-options';
import { useRejectedRows } from '@/hooks/imports/use-import-queries';
import { getErrorMessage } from '@/lib/api/errors';
import { exportRejectedRows, type ImportJob } from '@/lib/api/generated';
import { DOWNLOAD_OPTIONS, shareSpreadsheet } from '@/lib/exports/file-formats';
import { showErrorToast } from '@/stores/toast-store';

/** The progress or the result of `job`, above the rows that it has rejected. */
export function ImportReport({ job }: { job: ImportJob }) {
  const { t } = useTranslation('imports');
  const getCountOptions = useCountOptions();
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useRejectedRows(job);
  const download = useMutation({
    async mutationFn() {
      const response = await exportRejectedRows({ path: { importId: job.id }, ...DOWNLOAD_OPTIONS });
      await shareSpreadsheet(response, t('result.rejectedFileName'), 'xlsx');
    },
    onError: showErrorToast,
  });

  const header = (
    <View className="gap-1">
      <ImportSummary job={job} />
      {job.status !== 'running' && job.rejectedCount > 0 && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <SectionCaption>{t('result.rejected', getCountOptions(job.rejectedCount))}</SectionCaption>
          <Button
            variant="plain"
            size="compact"
            icon="download"
            label={t('result.download')}
            isLoading={download.isPending}
            onPress={download.mutate}
          />
        </View>
      )}
    </View>
  );

  return (
    <VirtualList
      data={data?.pages.flat() ?? []}
      keyExtractor={(row) => String(row.number)}
      renderItem={({ item }) => <RejectedRowCard row={item} />}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View className="pt-2">
          {error && <Banner tone="danger" message={getErrorMessage(error)} onRetry={refetch} />}
          {isFetching && <SkeletonList rowCount={2} />}
        </View>
      }
    />
  );
}
