import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getImportTile } from '@/components/imports/import-status';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/feedback/progress-bar';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { useCountOptions } from '@/hooks/imports/use-count-options';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorCodeMessage } from '@/lib/api/errors';
import type { ImportJob } from '@/lib/api/generated';
import { findProcess } from '@/lib/snapshots/lookups';

export function ImportSummary({ job }: { job: ImportJob }) {
  const { t } = useTranslation('imports');
  const getCountOptions = useCountOptions();
  const process = findProcess(useSnapshot(), job.processId);
  const { status, rowCount, importedCount, rejectedCount } = job;

  function getMessage(): string {
    if (status === 'failed') return t('result.failedMessage', { reason: getErrorCodeMessage(job.errorCode) });
    if (status !== 'completed') return t('result.runningMessage');
    return importedCount > 0 ? t('result.completedMessage', { name: process?.name }) : t('result.emptyMessage');
  }

  return (
    <Card className="items-center gap-4 px-5 py-6">
      <IconTile size="hero" {...getImportTile(job)} />
      <View className="gap-1">
        <Text variant="subheading" className="text-center">
          {status === 'completed'
            ? t('result.imported', getCountOptions(importedCount))
            : t('result.progress', { ...getCountOptions(rowCount), done: getCountOptions(importedCount).countText })}
        </Text>
        <Text variant="secondary" tone="muted" className="text-center">
          {getMessage()}
        </Text>
      </View>
      {status !== 'completed' && (
        <ProgressBar
          progress={(importedCount + rejectedCount) / rowCount}
          label={t('result.titles.running')}
          className="self-stretch"
        />
      )}
    </Card>
  );
}
