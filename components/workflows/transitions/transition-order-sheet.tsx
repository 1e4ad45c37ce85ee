import { uniqBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { DragHandle, SortableList } from '@/components/ui/lists/sortable-list';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useEditorContext } from '@/components/workflows/editor-context';
import { TransitionSummary } from '@/components/workflows/transitions/transition-summary';
import type { Step } from '@/lib/api/generated';
import { getStepName, getTransitionKey, listTransitions } from '@/lib/workflows/definition';
import { setStepTransitions } from '@/lib/workflows/edit-transitions';

export function TransitionOrderSheet({ step }: { step: Step }) {
  const { t } = useTranslation(['workflows', 'common']);
  const { fields, workflow, definition, sheet, closeSheet } = useEditorContext();
  const stepTransitions = listTransitions(definition, step.id);

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={closeSheet}
      isScrollable={false}
      title={t('transitions.orderTitle', { name: step.name })}
      subtitle={t('transitions.orderHelp')}
      footer={<Button label={t('common:actions.done')} onPress={closeSheet} />}
    >
      <SortableList
        items={uniqBy(stepTransitions, getTransitionKey)}
        getKey={getTransitionKey}
        onReorder={(transitions) => workflow.editDefinition(setStepTransitions(definition, step.id, transitions))}
        renderItem={({ item, index, moveUp }) => (
          <Card className="flex-row items-center gap-1 py-1.5 pl-1">
            <IconButton
              variant="plain"
              icon="arrow-upward"
              label={t('transitions.moveUp', { position: index + 1 })}
              isDisabled={!moveUp}
              onPress={() => moveUp?.()}
            />
            <View className="flex-1 pr-1">
              <TransitionSummary
                transition={item}
                step={step}
                stepTransitions={stepTransitions}
                targetName={getStepName(definition.steps, item.toStepId)}
                fields={fields}
              />
            </View>
            <DragHandle label={t('transitions.position', { position: index + 1 })} />
          </Card>
        )}
      />
    </Sheet>
  );
}
