import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmbiguityCard } from '@/components/imports/review/ambiguity-card';
import { ColumnList } from '@/components/imports/review/column-list';
import { NewProcessFields } from '@/components/imports/review/new-process-fields';
import { RowPreview } from '@/components/imports/review/row-preview';
import { SourceGroup } from '@/components/imports/review/source-group';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { Screen } from '@/components/ui/layout/screen';
import { Text } from '@/components/ui/text';
import { useCountOptions } from '@/hooks/imports/use-count-options';
import { useImportPreview, useImportStart } from '@/hooks/imports/use-import-queries';
import { useUnsavedChangesGuard } from '@/hooks/navigation/use-unsaved-changes-guard';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { getErrorMessage } from '@/lib/api/errors';
import type { ColumnOverride, ImportOptions, ImportPreview, Process } from '@/lib/api/generated';
import { findBlockingIssue, findOverride, setOverride, suggestProcessName } from '@/lib/imports/options';
import type { UploadedFile } from '@/lib/imports/upload';

type ReviewScreenProps = {
  file: UploadedFile;
  /** Undefined if the import creates its process. */
  process: Process | undefined;
  onChangeFile: () => void;
};

export function ReviewScreen({ file, process, onChangeFile }: ReviewScreenProps) {
  const { t } = useTranslation(['imports', 'common']);
  const router = useRouter();
  const { formatDate } = useFormatter();
  const getCountOptions = useCountOptions();
  const [options, setOptions] = useState<ImportOptions>({});
  const [newProcess, setNewProcess] = useState({
    name: suggestProcessName(file.name),
    isLookupTable: true,
    isPrivate: false,
  });
  const previewQuery = useImportPreview(file.importId, options);
  const start = useImportStart(file.importId);
  const { allowNavigation } = useUnsavedChangesGuard(Object.keys(options).length > 0);

  const changeColumn = (override: ColumnOverride) => setOptions(setOverride(options, override));

  function openResult() {
    allowNavigation();
    router.replace({ pathname: '/imports/[importId]', params: { importId: file.importId } });
  }

  function renderFooter(preview: ImportPreview) {
    const blockingIssue = !process && newProcess.name.trim() === '' ? 'noName' : findBlockingIssue(preview);
    return (
      <>
        {start.error && <Banner tone="danger" message={getErrorMessage(start.error)} />}
        {blockingIssue && (
          <Text variant="meta" tone="muted" className="text-center">
            {t(`review.blockers.${blockingIssue}`)}
          </Text>
        )}
        <Button
          label={t('review.start', getCountOptions(preview.rowCount - preview.rejectedCount))}
          isDisabled={blockingIssue !== undefined}
          isLoading={start.isPending || previewQuery.isPlaceholderData}
          onPress={() => start.mutate({ options, newProcess: process ? null : newProcess }, { onSuccess: openResult })}
        />
      </>
    );
  }

  return (
    <Screen
      back={{ label: t('common:actions.cancel'), fallbackHref: '/processes' }}
      overline={process?.name}
      title={t('review.title')}
      footer={previewQuery.data && renderFooter(previewQuery.data)}
    >
      {file.previouslyImportedAt ? (
        <Banner tone="warning" message={t('review.repeatedFile', { date: formatDate(file.previouslyImportedAt) })} />
      ) : null}
      <QueryContent query={previewQuery}>
        {(preview) => (
          <>
            <SourceGroup fileName={file.name} preview={preview} onChange={setOptions} onChangeFile={onChangeFile} />
            {preview.columns.map((column) => (
              <AmbiguityCard
                key={column.index}
                column={column}
                override={findOverride(options, column.index)}
                onChange={changeColumn}
              />
            ))}
            {!process && <NewProcessFields value={newProcess} onChange={setNewProcess} />}
            <ColumnList preview={preview} process={process} onChange={changeColumn} />
            <RowPreview preview={preview} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
