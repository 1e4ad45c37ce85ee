import { omit, sumBy, uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Banner } from '@/components/ui/feedback/banner';
import { ProgressBar } from '@/components/ui/feedback/progress-bar';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useEditorContext } from '@/components/workflows/editor-context';
import { useMoveRecords, useOutdatedRecords } from '@/hooks/workflows/use-outdated-records';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { findStep, findWorkflowVersion } from '@/lib/snapshots/lookups';
import { buildSelectOption } from '@/lib/ui/select-options';
import { showToast } from '@/stores/toast-store';

export function MoveRecordsSheet() {
  const { t } = useTranslation('workflows', { keyPrefix: 'move' });
  const snapshot = useSnapshot();
  const { process, sheet, closeSheet } = useEditorContext();
  const groups = useOutdatedRecords(process).data ?? [];
  const { mutation, movedCount } = useMoveRecords(process);
  const currentSteps = findWorkflowVersion(snapshot, process.currentWorkflowVersionId)?.steps ?? [];
  const targetSteps = currentSteps.filter(({ terminal, automatic }) => !terminal && !automatic);
  // A step that the current version still has maps to itself.
  const [stepMapping, setStepMapping] = useState(() => Object.fromEntries(targetSteps.map(({ id }) => [id, id])));
  const [totalCount, setTotalCount] = useState(0);

  const countMovable = (isIncluded: (stepId: string) => boolean) =>
    sumBy(groups, ({ stepId, movableCount }) => (isIncluded(stepId) ? movableCount : 0));
  const mappedCount = countMovable((stepId) => Boolean(stepMapping[stepId]));
  const immovableCount = sumBy(groups, ({ recordCount, movableCount }) => recordCount - movableCount);
  const movableGroups = groups.filter(({ movableCount }) => movableCount > 0);

  function moveRecords() {
    setTotalCount(mappedCount);
    mutation.mutate(stepMapping, {
      onSuccess(count) {
        closeSheet();
        showToast({ message: t('success', { count }) });
      },
    });
  }

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={closeSheet}
      title={t('title')}
      subtitle={t('subtitle')}
      footer={
        <>
          {mutation.isPending && <ProgressBar label={t('title')} progress={movedCount / totalCount} />}
          <Button
            label={t('submit', { count: mappedCount })}
            isDisabled={mappedCount === 0}
            isLoading={mutation.isPending}
            onPress={moveRecords}
          />
        </>
      }
    >
      {uniqBy(movableGroups, ({ stepId }) => stepId).map(({ stepId, workflowVersionId }) => (
        <SelectField
          key={stepId}
          label={t('source', {
            count: countMovable((otherId) => otherId === stepId),
            name: findStep(snapshot, workflowVersionId, stepId)?.name,
          })}
          placeholder={t('noTarget')}
          options={targetSteps.map(buildSelectOption)}
          value={stepMapping[stepId]}
          onChange={(targetId) => setStepMapping({ ...stepMapping, [stepId]: targetId })}
          onClear={() => setStepMapping(omit(stepMapping, [stepId]))}
        />
      ))}
      {immovableCount > 0 && <Banner tone="warning" message={t('immovable', { count: immovableCount })} />}
    </Sheet>
  );
}
