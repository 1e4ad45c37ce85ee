import { useTranslation } from 'react-i18next';

import { EncodingQuestion } from '@/components/imports/encoding-question';
import { FileChooser } from '@/components/imports/file-chooser';
import { RecentImports } from '@/components/imports/recent-imports';
import { ReviewScreen } from '@/components/imports/review/review-screen';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { ForbiddenScreen } from '@/components/ui/feedback/forbidden-screen';
import { Screen } from '@/components/ui/layout/screen';
import { useFileUpload } from '@/hooks/imports/use-file-upload';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getProcessAccess } from '@/lib/access/process-access';
import { findProcess } from '@/lib/snapshots/lookups';

/** Without `processId`, the file becomes a new list or process. */
export function NewImportScreen({ processId }: { processId?: string }) {
  const { t } = useTranslation('imports');
  const snapshot = useSnapshot();
  const isOnline = useIsOnline();
  const upload = useFileUpload({ workspaceId: snapshot.workspace.id, processId });
  const { uploadedFile, chooseFile, pendingFileName, errorMessage, encodingSamples, chooseEncoding } = upload;
  const hasQuestion = encodingSamples.length > 0;
  const process = findProcess(snapshot, processId);
  const canImport = processId
    ? process?.status === 'published' && getProcessAccess(snapshot, processId).admin
    : snapshot.currentMember.isAdmin;

  if (!canImport) return <ForbiddenScreen />;
  if (uploadedFile) {
    return <ReviewScreen key={uploadedFile.importId} file={uploadedFile} process={process} onChangeFile={chooseFile} />;
  }

  return (
    <Screen
      back={{ fallbackHref: '/processes' }}
      overline={process?.name}
      title={t('title')}
      footer={
        <>
          {!isOnline && <Banner tone="neutral" icon="cloud-off" message={t('offline')} />}
          {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
          <Button
            icon="upload-file"
            variant={hasQuestion ? 'neutral' : 'primary'}
            label={t(hasQuestion ? 'encoding.chooseAnother' : 'upload.choose')}
            isLoading={pendingFileName !== undefined}
            isDisabled={!isOnline}
            onPress={chooseFile}
          />
        </>
      }
    >
      {hasQuestion ? (
        <EncodingQuestion samples={encodingSamples} onChoose={chooseEncoding} />
      ) : (
        <FileChooser upload={upload} isNewProcess={!process} />
      )}
      <RecentImports processId={processId} />
    </Screen>
  );
}
