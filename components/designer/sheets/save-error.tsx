import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { DesignerContext } from '@/components/designer/designer-context';
import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { Sheet } from '@/components/ui/sheets/sheet';
import type { FormEditor } from '@/hooks/designer/use-form-editor';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getErrorMessage, parseApiError } from '@/lib/api/errors';
import { mergeLatestVersion } from '@/lib/designer/draft-versions';
import { findDefinition } from '@/lib/designer/field-comparison';
import { createFormDraft, type FormDraft } from '@/lib/designer/form-draft';
import {
  parseWorkflowDependencies,
  restoreDependencies,
  type WorkflowDependency,
} from '@/lib/designer/workflow-dependencies';
import { getMemberName } from '@/lib/snapshots/names';

type ErrorSheetProps = { editor: FormEditor; onClose: () => void };

function ConflictSheet({ editor, isOpen, onClose }: ErrorSheetProps & { isOpen: boolean }) {
  const { t } = useTranslation('designer');
  const snapshot = useSnapshot();
  const latestVersion = editor.design.formVersion;
  if (!latestVersion) return null;

  function resolveConflict(draft: FormDraft, message: string) {
    onClose();
    editor.replaceDraft(draft, message);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('conflict.title')}
      subtitle={t('conflict.message', {
        name: getMemberName(snapshot, latestVersion.createdBy),
        version: latestVersion.version,
      })}
    >
      <Button
        label={t('conflict.merge')}
        onPress={() => resolveConflict(mergeLatestVersion(editor.draft, latestVersion), t('conflict.merged'))}
      />
      <Button
        variant="danger"
        label={t('conflict.discard')}
        onPress={() => resolveConflict(createFormDraft(latestVersion), t('conflict.discarded'))}
      />
    </Sheet>
  );
}

function DependencySheet({ editor, dependencies, onClose }: ErrorSheetProps & { dependencies: WorkflowDependency[] }) {
  const { t } = useTranslation('designer');
  const designer = useContext(DesignerContext);

  function handleRestore() {
    onClose();
    editor.replaceDraft(restoreDependencies(editor.draft, dependencies), t('dependencies.restored'));
  }

  function openWorkflow() {
    onClose();
    designer?.selectTab('workflow');
  }

  return (
    <Sheet
      isOpen={dependencies.length > 0}
      onClose={onClose}
      title={t('dependencies.title')}
      subtitle={t('dependencies.message')}
      footer={
        <>
          <Button label={t('dependencies.restore')} onPress={handleRestore} />
          <Button variant="neutral" label={t('dependencies.openWorkflow')} onPress={openWorkflow} />
        </>
      }
    >
      <ListGroup>
        {dependencies.map(({ stepName, fieldKey, option }, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon="account-tree" tone="warning" />}
            title={findDefinition(editor.draft.baseVersion?.fields, fieldKey)?.label ?? t('canvas.untitled')}
            subtitle={t(option === null ? 'dependencies.field' : 'dependencies.option', { step: stepName, option })}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

type SaveErrorProps = ErrorSheetProps & { error: Error | null; onRetry: () => void };

/** Explains a failed save and offers the next step. The draft is unchanged until the Builder chooses one. */
export function SaveError({ error, editor, onRetry, onClose }: SaveErrorProps) {
  const isConflict = parseApiError(error).code === 'version_conflict';
  const dependencies = parseWorkflowDependencies(error);

  return (
    <>
      {error && !isConflict && dependencies.length === 0 && (
        <Banner tone="danger" message={getErrorMessage(error)} onRetry={onRetry} />
      )}
      <ConflictSheet editor={editor} isOpen={isConflict} onClose={onClose} />
      <DependencySheet editor={editor} dependencies={dependencies} onClose={onClose} />
    </>
  );
}
