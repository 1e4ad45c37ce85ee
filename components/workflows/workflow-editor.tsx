import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DesignerContext } from '@/components/designer/designer-context';
import { DesignerScreen } from '@/components/designer/designer-screen';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { FloatingButton } from '@/components/ui/floating-button';
import { IconButton } from '@/components/ui/icon-button';
import { useEditorContext } from '@/components/workflows/editor-context';
import { EditorSheet } from '@/components/workflows/editor-sheet';
import { PublishSheets } from '@/components/workflows/publishing/publish-sheets';
import { SaveErrorBanner } from '@/components/workflows/save-error-banner';
import { StepList, type StepHighlight } from '@/components/workflows/steps/step-list';
import { StatusBanners } from '@/components/workflows/status-banners';
import { usePublishFlow } from '@/hooks/workflows/use-publish-flow';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { WorkflowDraft } from '@/lib/api/generated';
import { triggerHaptic } from '@/lib/platform/haptics';
import { MAX_STEP_COUNT } from '@/lib/workflows/definition';
import { describeIssues, isBlocking } from '@/lib/workflows/issues';
import { showToast } from '@/stores/toast-store';

type BlockedOperation = 'edit' | 'publish' | 'simulate';

export function WorkflowEditor() {
  const { t } = useTranslation('workflows');
  const designer = useContext(DesignerContext);
  const { process, fields, workflow, draft, definition, sheet, openSheet, closeSheet } = useEditorContext();
  const [highlight, setHighlight] = useState<(StepHighlight & { operation: BlockedOperation }) | null>(null);
  // The first fields of a new form may be unsaved, which the designer's own banner already reports.
  const issues = describeIssues(draft, fields, useSnapshot()).filter(
    ({ code }) => code !== 'emptyForm' || !designer?.hasUnsavedForm,
  );
  const blockingCount = issues.filter(isBlocking).length;
  if (highlight && blockingCount === 0) setHighlight(null);

  const publishFlow = usePublishFlow({
    process,
    workflow,
    onBlocked: (blockedDraft) => highlightFirstIssue(blockedDraft, 'publish'),
    onStageChange: (stage) => (stage ? openSheet({ type: stage }) : closeSheet()),
  });

  function highlightFirstIssue(checkedDraft: WorkflowDraft, operation: BlockedOperation) {
    triggerHaptic('warning');
    const blockedIds = checkedDraft.issues.filter(isBlocking).map(({ stepId }) => stepId);
    setHighlight({ operation, stepId: checkedDraft.steps.find(({ id }) => blockedIds.includes(id))?.id });
  }

  function startSimulation() {
    if (blockingCount > 0) highlightFirstIssue(draft, 'simulate');
    else if (workflow.hasUnsavedChanges) showToast({ tone: 'danger', message: t('publishing.unsaved') });
    else openSheet({ type: 'simulation' });
  }

  function startPublish() {
    // Saving the form of a published process takes effect at once, so the Builder is asked first.
    if (designer?.hasUnsavedForm && process.status === 'published') openSheet({ type: 'unsavedForm' });
    else publishFlow.preparation.mutate(designer?.saveForm);
  }

  function openNewStepSheet() {
    if (definition.steps.length < MAX_STEP_COUNT) openSheet({ type: 'step' });
    else showToast({ tone: 'danger', message: t('issues.tooManySteps', { limit: MAX_STEP_COUNT }) });
  }

  return (
    <DesignerScreen
      process={process}
      isScrollable={false}
      hasUnsavedChanges={workflow.hasUnsavedChanges}
      onDiscard={workflow.discardChanges}
      floatingButton={<FloatingButton label={t('steps.add')} onPress={openNewStepSheet} />}
      actions={
        <>
          <IconButton icon="play-arrow" label={t('simulation.title')} onPress={startSimulation} />
          <Button
            size="pill"
            label={t('publishing.publish')}
            isLoading={publishFlow.preparation.isPending}
            isDisabled={!draft.hasUnpublishedChanges || process.status === 'archived'}
            onPress={startPublish}
          />
        </>
      }
    >
      <SaveErrorBanner />
      {blockingCount > 0 && (
        <Banner
          tone="danger"
          message={t(`blockingIssues.${highlight?.operation ?? 'edit'}`, { count: blockingCount })}
          onPress={() => highlightFirstIssue(draft, 'edit')}
        />
      )}
      <StepList issues={issues} highlight={highlight} header={<StatusBanners issues={issues} />} />
      <EditorSheet key={sheet.key} />
      <PublishSheets flow={publishFlow} />
    </DesignerScreen>
  );
}
