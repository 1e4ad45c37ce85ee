import { View } from 'react-native';

import { NumberField } from '@/components/fields/number-field';
import { DateField } from '@/components/ui/inputs/pickers/date-field';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { TextField } from '@/components/ui/inputs/text-field';
import type { SelectOption } from '@/components/ui/inputs/pickers/trigger-props';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { WorkspaceSnapshot } from '@/lib/api/generated';
import type { ConditionRow } from '@/lib/expressions/condition-rows';
import { getMemberName } from '@/lib/snapshots/names';

type ConditionValueInputProps = {
  label: string;
  minWidth: number;
  row: ConditionRow;
  error: string | undefined;
  onChange: (value: ConditionRow['value']) => void;
};

function listOptions({ field, value }: ConditionRow, snapshot: WorkspaceSnapshot): SelectOption[] {
  if (field.type === 'choice') return (field.options ?? []).map((option) => ({ value: option, label: option }));
  return snapshot.members
    .filter(({ status, userId }) => status === 'active' || userId === value)
    .map(({ userId }) => ({ value: userId, label: getMemberName(snapshot, userId) }));
}

export function ConditionValueInput({ row, minWidth, ...inputProps }: ConditionValueInputProps) {
  const snapshot = useSnapshot();
  const { field, value } = row;
  const text = typeof value === 'string' ? value : null;

  if (field.type === 'date' || field.type === 'choice' || field.type === 'user') {
    return (
      <View style={{ minWidth }} className="max-w-full grow">
        {field.type === 'date' ? (
          <DateField isCompact value={text} {...inputProps} />
        ) : (
          <SelectField isCompact options={listOptions(row, snapshot)} value={text} {...inputProps} />
        )}
      </View>
    );
  }

  // A text input has a fixed basis, so that it does not move to the next line while the Builder types.
  return (
    <View style={{ flexBasis: field.type === 'number' ? minWidth : minWidth * 2 }} className="max-w-full grow">
      {field.type === 'number' ? (
        <NumberField
          isCompact
          value={typeof value === 'number' ? value : text}
          allowsNegative={(field.min ?? 0) < 0}
          {...inputProps}
        />
      ) : (
        <TextField
          isCompact
          autoCapitalize="none"
          value={text ?? ''}
          label={inputProps.label}
          error={inputProps.error}
          onChangeText={inputProps.onChange}
        />
      )}
    </View>
  );
}
