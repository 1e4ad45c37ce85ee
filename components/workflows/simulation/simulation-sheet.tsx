import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldForm } from '@/components/fields/field-form';
import { ActionButtons } from '@/components/records/detail/action-buttons';
import { Button } from '@/components/ui/button';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { SectionCaption } from '@/components/ui/section-caption';
import { Sheet } from '@/components/ui/sheets/sheet';
import { useEditorContext } from '@/components/workflows/editor-context';
import { SimulationTimeline } from '@/components/workflows/simulation/simulation-timeline';
import { useFieldForm } from '@/hooks/fields/use-field-form';
import { useDebouncedValue } from '@/hooks/ui/time/use-debounced-value';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { simulateWorkflow } from '@/lib/api/generated';
import { getReferencedKeys } from '@/lib/expressions/referenced-keys';
import { addInputKeys } from '@/lib/fields/rules/dependencies';
import { evaluateForm } from '@/lib/fields/rules/evaluation';
import { getDefaultValues } from '@/lib/fields/values';
import type { RecordAction } from '@/lib/workflows/actions';

const SIMULATION_DELAY_MS = 250;

export function SimulationSheet() {
  const { t } = useTranslation(['workflows', 'records']);
  const { currentMember } = useSnapshot();
  const { process, fields, draft, sheet, closeSheet } = useEditorContext();
  const conditionKeys = addInputKeys(fields, Object.values(draft.expressionsByCondition).flatMap(getReferencedKeys));
  const conditionFields = fields.filter(({ key }) => conditionKeys.includes(key));
  const [actions, setActions] = useState<RecordAction[]>([]);
  const [values, setValues] = useState(() => getDefaultValues(conditionFields, currentMember.userId));
  const form = useFieldForm({
    fields: conditionFields,
    initialValues: values,
    onValuesChange: setValues,
    isTemporary: true,
  });

  const body = {
    actions,
    values: evaluateForm(conditionFields, useDebouncedValue(values, SIMULATION_DELAY_MS)).values,
  };
  const query = useQuery({
    queryKey: ['workflow-simulation', process.id, draft.revision, body],
    queryFn: async () => ({
      ...(await simulateWorkflow({ path: { processId: process.id }, body })).data,
      values: body.values,
    }),
    enabled: sheet.isOpen,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const currentStep = draft.steps.find(({ id }) => id === query.data?.currentStepId);
  const availableActions = query.data?.availableActions ?? [];
  const automaticStepIds = draft.steps.filter(({ automatic }) => automatic).map(({ id }) => id);
  // Changed values can end the path before the last of `actions`. The server adds those of automatic steps.
  const chosenActions = query.data?.actions.filter(({ stepId }) => !automaticStepIds.includes(stepId)) ?? [];
  const takenActions = chosenActions.filter(({ isRefused }) => !isRefused).map(({ action }) => action);

  const footer =
    query.data && query.data.status !== 'open' ? (
      <Button variant="tinted" icon="replay" label={t('simulation.restart')} onPress={() => setActions([])} />
    ) : (
      <ActionButtons
        step={currentStep}
        actions={availableActions.filter((action) => action !== 'withdraw')}
        onPress={(action) => setActions([...takenActions, action])}
      />
    );

  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={closeSheet}
      title={t('simulation.title')}
      subtitle={t('simulation.subtitle')}
      footer={footer}
    >
      {conditionFields.length > 0 && <FieldForm form={form} fields={conditionFields} />}
      <View className="gap-2">
        <SectionCaption>{t('simulation.path')}</SectionCaption>
        <QueryContent query={query}>
          {(simulation) => <SimulationTimeline simulation={simulation} values={simulation.values} />}
        </QueryContent>
        <View className="flex-row flex-wrap justify-between gap-x-4">
          {actions.length > 0 && (
            <Button
              variant="plain"
              size="compact"
              icon="undo"
              label={t('simulation.undo')}
              onPress={() => setActions(actions.slice(0, Math.max(chosenActions.length - 1, 0)))}
              className="max-w-full"
            />
          )}
          {availableActions.includes('withdraw') && (
            <Button
              variant="plain"
              size="compact"
              label={t('simulation.withdraw')}
              onPress={() => setActions([...takenActions, 'withdraw'])}
              className="max-w-full"
            />
          )}
        </View>
      </View>
    </Sheet>
  );
}
