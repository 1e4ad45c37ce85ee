import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { WorkflowDraftController } from '@/hooks/workflows/use-workflow-draft';
import { parseApiError } from '@/lib/api/errors';
import {
  publishWorkflow,
  replayRecords,
  type Process,
  type PublishWorkflow,
  type WorkflowDraft,
} from '@/lib/api/generated';
import { triggerHaptic } from '@/lib/platform/haptics';
import { findProcess } from '@/lib/snapshots/lookups';
import { isBlocking } from '@/lib/workflows/issues';
import { showErrorToast, showToast } from '@/stores/toast-store';
import { refreshSnapshot, useWorkspaceStore } from '@/stores/workspace-store';

type PublishFlowOptions = {
  process: Process;
  workflow: WorkflowDraftController;
  /** Called when the draft has blocking issues. */
  onBlocked: (draft: WorkflowDraft) => void;
  /** Null means that the flow has ended. */
  onStageChange: (stage: 'replay' | 'accessReview' | null) => void;
};

/** Validates the draft, replays recent records, and publishes exactly the revision and form that were validated. */
export function usePublishFlow({ process, workflow, onBlocked, onStageChange }: PublishFlowOptions) {
  const { t } = useTranslation('workflows');
  const path = { processId: process.id };

  async function preparePublish(saveForm: (() => Promise<boolean>) | undefined) {
    if (saveForm && !(await saveForm())) return null;
    const result = await workflow.revalidateDraft();
    if (!result || result.hasRemoteChanges) {
      showToast({ tone: 'danger', message: t(result ? 'publishing.remoteChanges' : 'publishing.unsaved') });
      return null;
    }
    if (result.draft.issues.some(isBlocking)) {
      onBlocked(result.draft);
      return null;
    }
    // `process` predates `saveForm`.
    const { snapshot } = useWorkspaceStore.getState();
    const formVersionId = (snapshot && findProcess(snapshot, process.id)?.currentFormVersionId) ?? undefined;
    const replay = process.currentWorkflowVersionId ? (await replayRecords({ path })).data : undefined;
    return { replay, precondition: { baseRevision: result.draft.revision, formVersionId } };
  }

  const preparation = useMutation({
    mutationFn: preparePublish,
    onSuccess: (result) => result && onStageChange(result.replay?.recordCount ? 'replay' : 'accessReview'),
    onError: showErrorToast,
  });

  const publication = useMutation({
    async mutationFn(permissions: PublishWorkflow['permissions']) {
      await publishWorkflow({ path, body: { ...preparation.data?.precondition, permissions } });
      await Promise.all([refreshSnapshot(), workflow.query.refetch()]);
    },
    onSuccess() {
      onStageChange(null);
      triggerHaptic('success');
      showToast({ message: t('publishing.success', { name: process.name }) });
    },
    onError(error) {
      showErrorToast(error);
      // After a network error the access review stays open, so that its edits can be sent again.
      if (!parseApiError(error).isNetworkError) onStageChange(null);
      void refreshSnapshot();
      void workflow.query.refetch();
    },
  });

  return { preparation, publication };
}
