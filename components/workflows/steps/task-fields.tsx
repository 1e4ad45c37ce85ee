import { intersection, xor } from 'es-toolkit';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoleSelectField } from '@/components/security/role-select-field';
import { FormTextField } from '@/components/ui/inputs/form-text-field';
import { Text } from '@/components/ui/text';
import { ActionChips } from '@/components/workflows/action-chips';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { ACTIONS } from '@/lib/workflows/actions';
import type { StepFormValues } from '@/lib/workflows/step-form';

/** The inputs that only a non-terminal step has. */
export function TaskFields({ control }: { control: Control<StepFormValues> }) {
  const { t } = useTranslation('workflows', { keyPrefix: 'steps' });
  const isLargeText = useIsLargeText();
  const assignee = useController({ control, name: 'assigneeRoleId' });
  const actions = useController({ control, name: 'actions' });

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2 gap-y-4">
        <RoleSelectField
          label={t('assignee')}
          value={assignee.field.value}
          error={assignee.fieldState.error?.message}
          onChange={assignee.field.onChange}
          className="grow-[4] basis-44"
        />
        <FormTextField
          control={control}
          name="dueHoursText"
          label={t('dueHours')}
          placeholder="–"
          inputMode="numeric"
          trailing={<Text tone="muted">{t('hours')}</Text>}
          className={isLargeText ? 'grow basis-56' : 'grow basis-32'}
        />
      </View>
      <ActionChips
        role="checkbox"
        label={t('actions')}
        selectedActions={actions.field.value}
        error={actions.fieldState.error?.message}
        onPress={(action) => actions.field.onChange(intersection(ACTIONS, xor(actions.field.value, [action])))}
      />
    </>
  );
}
