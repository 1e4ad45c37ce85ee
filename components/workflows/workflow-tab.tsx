import { useCallback, useContext, useState } from 'react';

import { DesignerContext } from '@/components/designer/designer-context';
import { DesignerScreen } from '@/components/designer/designer-screen';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { SkeletonList } from '@/components/ui/feedback/skeleton';
import { EditorContext, type SheetRequest, type SheetState } from '@/components/workflows/editor-context';
import { WorkflowEditor } from '@/components/workflows/workflow-editor';
import { useStoredDraft, type StoredDraft } from '@/hooks/designer/use-stored-draft';
import { useWorkflowDraft } from '@/hooks/workflows/use-workflow-draft';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { Process } from '@/lib/api/generated';
import { workflowDraftStorage } from '@/lib/designer/draft-storage';
import { getFormFields } from '@/lib/snapshots/lookups';
import type { UnsavedWorkflow } from '@/lib/workflows/definition';

export function WorkflowTab({ process }: { process: Process }) {
  const storedDraft = useStoredDraft(workflowDraftStorage, process.id);
  if (storedDraft) return <WorkflowTabContent process={process} storedDraft={storedDraft} />;
  return (
    <DesignerScreen process={process}>
      <SkeletonList rowCount={3} />
    </DesignerScreen>
  );
}

function WorkflowTabContent({ process, storedDraft }: { process: Process; storedDraft: StoredDraft<UnsavedWorkflow> }) {
  const designer = useContext(DesignerContext);
  const fields = getFormFields(useSnapshot(), process.currentFormVersionId);
  const [sheet, setSheet] = useState<SheetState>({ key: 0, isOpen: false, request: null });
  const workflow = useWorkflowDraft(process, storedDraft, sheet.isOpen);
  const { draft, definition, query } = workflow;

  const openSheet = useCallback(
    async (request: SheetRequest) => {
      // Conditions can use only saved fields, and saving the form of an unpublished process affects no member.
      const usesConditions = ['step', 'transition', 'simulation'].includes(request.type);
      const needsFormSave = usesConditions && process.status === 'draft' && designer?.hasUnsavedForm;
      if (needsFormSave && !(await designer.saveForm())) return;
      setSheet(({ key }) => ({ key: key + 1, isOpen: true, request }));
    },
    [designer, process.status],
  );

  if (!draft || !definition) {
    return (
      <DesignerScreen process={process}>
        <QueryContent query={query}>{() => null}</QueryContent>
      </DesignerScreen>
    );
  }

  function closeSheet() {
    setSheet((current) => ({ ...current, isOpen: false }));
  }

  return (
    <EditorContext value={{ process, fields, workflow, draft, definition, sheet, openSheet, closeSheet }}>
      <WorkflowEditor />
    </EditorContext>
  );
}
