import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/lists/list-row';
import { useEditorContext } from '@/components/workflows/editor-context';
import { moveItem } from '@/lib/ui/move-item';

/** Moves a step in the list without a drag. A move is saved at once. */
export function StepIndexRow({ stepId }: { stepId: string }) {
  const { t } = useTranslation(['workflows', 'common']);
  const { workflow, definition } = useEditorContext();
  const { steps } = definition;
  const index = steps.findIndex(({ id }) => id === stepId);

  function moveStep(toIndex: number) {
    workflow.editDefinition({ ...definition, steps: moveItem(steps, index, toIndex) });
  }

  return (
    <ListRow
      title={t('steps.position', { position: index + 1, total: steps.length })}
      accessory={
        <>
          <IconButton
            variant="plain"
            icon="arrow-upward"
            label={t('common:actions.moveUp')}
            isDisabled={index === 0}
            onPress={() => moveStep(index - 1)}
          />
          <IconButton
            variant="plain"
            icon="arrow-downward"
            label={t('common:actions.moveDown')}
            isDisabled={index === steps.length - 1}
            onPress={() => moveStep(index + 1)}
          />
        </>
      }
    />
  );
}
