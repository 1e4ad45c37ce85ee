import { useTranslation } from 'react-i18next';

import { ImportReport } from '@/components/imports/import-report';
import { Button } from '@/components/ui/button';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { Screen } from '@/components/ui/layout/screen';
import { useImportJob, useImportStart } from '@/hooks/imports/use-import-queries';
import { useProcessNavigation } from '@/hooks/processes/use-process-navigation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { findProcess } from '@/lib/snapshots/lookups';
import { showErrorToast } from '@/stores/toast-store';

export function ImportResultScreen({ importId }: { importId: string }) {
  const { t } = useTranslation('imports');
  const { openRecords } = useProcessNavigation();
  const jobQuery = useImportJob(importId);
  const restart = useImportStart(importId);
  const job = jobQuery.data;
  const process = findProcess(useSnapshot(), job?.processId);

  function renderFooter() {
    if (job?.status === 'failed') {
      const restartImport = () => restart.mutate({}, { onError: showErrorToast });
      return <Button label={t('result.resume')} isLoading={restart.isPending} onPress={restartImport} />;
    }
    if (job?.status !== 'completed' || !process) return null;
    return <Button label={t('result.open')} onPress={() => openRecords(process)} />;
  }

  return (
    <Screen
      back={{ fallbackHref: '/processes' }}
      overline={job?.fileName}
      title={t(`result.titles.${job?.status ?? 'uploaded'}`)}
      isScrollable={false}
      footer={renderFooter()}
    >
      <QueryContent query={jobQuery}>{(loadedJob) => <ImportReport job={loadedJob} />}</QueryContent>
    </Screen>
  );
}
