import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UserAvatar } from '@/components/accounts/user-avatar';
import type {
  FieldDisplayProps,
  FieldInputProps,
  FieldPropertiesProps,
  FieldView,
  LiteralInputProps,
} from '@/components/fields/field-view';
import { FormattedValue } from '@/components/fields/formatted-value';
import { OptionLiteralInput } from '@/components/fields/literal-inputs';
import { DynamicDefaultInput } from '@/components/fields/property-inputs';
import { RowFrame } from '@/components/fields/row-frame';
import { MemberSelectRow } from '@/components/members/member-select-row';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { CURRENT_USER_DEFAULT } from '@/lib/fields/field-types/user';
import { findMember } from '@/lib/snapshots/lookups';
import { getMemberName } from '@/lib/snapshots/names';

function UserInput({ field, value, onChange, error }: FieldInputProps<string>) {
  return (
    <RowFrame field={field} error={error}>
      <MemberSelectRow label={field.label} isRequired={field.required} value={value} onChange={onChange} />
    </RowFrame>
  );
}

function UserDisplay({ field, value }: FieldDisplayProps<string>) {
  const member = findMember(useSnapshot(), value);
  return (
    <View className="max-w-full flex-row items-center gap-2">
      {member && !member.isDeleted && (
        <UserAvatar displayName={member.displayName} avatarUrl={member.avatarUrl} size="small" />
      )}
      <FormattedValue field={field} value={value} />
    </View>
  );
}

function UserProperties(props: FieldPropertiesProps) {
  const { t } = useTranslation('fields');
  return (
    <DynamicDefaultInput
      Input={UserInput}
      label={t('properties.fixedUser')}
      dynamicOption={{
        value: CURRENT_USER_DEFAULT,
        label: t('properties.currentUser'),
        help: t('properties.currentUserHelp'),
      }}
      {...props}
    />
  );
}

function UserLiteralInput(props: LiteralInputProps) {
  const snapshot = useSnapshot();
  const options = snapshot.members
    .filter(({ status, userId }) => status === 'active' || userId === props.value)
    .map(({ userId }) => ({ value: userId, label: getMemberName(snapshot, userId) }));
  return <OptionLiteralInput options={options} {...props} />;
}

export const userView: FieldView<string> = {
  icon: 'person',
  isRow: true,
  Input: UserInput,
  Display: UserDisplay,
  Properties: UserProperties,
  LiteralInput: UserLiteralInput,
};
