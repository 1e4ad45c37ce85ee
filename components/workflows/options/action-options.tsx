import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '@/components/ui/inputs/text-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import type { StepOptionProps } from '@/components/workflows/options/option-props';
import type { ActionOptions } from '@/lib/api/generated';
import { findActionOptions, type Action } from '@/lib/workflows/actions';

const MAX_ACTION_LABEL_LENGTH = 30;

export function ActionOptionInputs({ action, options, onChange }: StepOptionProps & { action: Action }) {
  const { t } = useTranslation(['approvals', 'records']);
  const current = findActionOptions(options, action);
  const name = t(`records:actions.${action}`);

  function changeOptions(changes: Partial<ActionOptions>) {
    const otherOptions = options.actionOptions.filter((other) => other !== current);
    onChange({ actionOptions: [...otherOptions, { ...current, ...changes, action }] });
  }

  return (
    <View className="gap-2">
      <TextField
        label={t('step.actionLabel', { name })}
        placeholder={name}
        maxLength={MAX_ACTION_LABEL_LENGTH}
        enterKeyHint="done"
        value={current?.label ?? ''}
        onChangeText={(label) => changeOptions({ label })}
      />
      <ListGroup>
        <SwitchRow
          title={t('step.requiresComment', { name })}
          value={current?.requiresComment ?? false}
          onChange={(requiresComment) => changeOptions({ requiresComment })}
        />
      </ListGroup>
    </View>
  );
}
