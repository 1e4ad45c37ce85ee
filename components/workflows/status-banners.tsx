import { sumBy } from 'es-toolkit';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { DesignerContext } from '@/components/designer/designer-context';
import { Banner } from '@/components/ui/feedback/banner';
import { useEditorContext } from '@/components/workflows/editor-context';
import { useOutdatedRecords } from '@/hooks/workflows/use-outdated-records';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { findWorkflowVersion } from '@/lib/snapshots/lookups';
import type { DescribedIssue } from '@/lib/workflows/issues';
import { confirmAction } from '@/stores/confirmation-store';

/** The issues and notices that concern the whole workflow. */
export function StatusBanners({ issues }: { issues: DescribedIssue[] }) {
  const { t } = useTranslation(['workflows', 'common']);
  const designer = useContext(DesignerContext);
  const { process, workflow, draft, openSheet } = useEditorContext();
  const publishedVersion = findWorkflowVersion(useSnapshot(), process.currentWorkflowVersionId);
  const outdatedCount = sumBy(useOutdatedRecords(process).data ?? [], (group) => group.recordCount);
  const openFormAction = designer && { label: t('openForm'), onPress: () => designer.selectTab('form') };

  async function revertDraft() {
    const isConfirmed = await confirmAction({
      title: t('revert.title'),
      message: t('revert.message'),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed && publishedVersion) workflow.editDefinition(publishedVersion);
  }

  return (
    <>
      {issues
        .filter(({ stepId }) => stepId === null)
        .map(({ code, message }, index) => (
          <Banner
            key={index}
            tone="warning"
            message={message}
            action={(code === 'emptyForm' && openFormAction) || undefined}
            className="mb-3"
          />
        ))}
      {process.status === 'archived' && (
        <Banner tone="neutral" icon="archive" message={t('archived')} className="mb-3" />
      )}
      {publishedVersion && draft.hasUnpublishedChanges && !workflow.saveError && (
        <Banner
          message={t('unpublishedChanges')}
          action={{ label: t('common:actions.discard'), onPress: revertDraft }}
          className="mb-3"
        />
      )}
      {outdatedCount > 0 && (
        <Banner
          tone="neutral"
          icon="history"
          message={t('move.outdated', { count: outdatedCount })}
          onPress={() => openSheet({ type: 'moveRecords' })}
          className="mb-3"
        />
      )}
    </>
  );
}
