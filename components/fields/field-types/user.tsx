import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UserAvatar } from '@/components/accounts/user-avatar';
import type {
  FieldDisplayProps,
  FieldInputProps,
  FieldPropertiesProps,
  FieldView,
} from '@/components/fields/field-view';
import { FormattedValue } from '@/components/fields/formatted-value';
import { DynamicDefaultInput } from '@/components/fields/property-inputs';
import { RowFrame } from '@/components/fields/row-frame';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/lists/list-row';
import { OptionSheet, type SheetOption } from '@/components/ui/sheets/option-sheet';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { WorkspaceSnapshot } from '@/lib/api/generated';
import { CURRENT_USER_DEFAULT } from '@/lib/fields/field-types/user';
import { findMember } from '@/lib/snapshots/lookups';
import { getMemberName, getRoleName } from '@/lib/snapshots/names';

function getMemberOptions(snapshot: WorkspaceSnapshot): SheetOption[] {
  const collator = new Intl.Collator();
  return snapshot.members
    .filter((member) => member.status === 'active')
    .sort((left, right) => collator.compare(left.displayName, right.displayName))
    .map((member) => ({
      value: member.userId,
      label: member.displayName,
      description: getRoleName(snapshot, member.roleId),
      leading: <UserAvatar displayName={member.displayName} avatarUrl={member.avatarUrl} />,
    }));
}

function UserInput({ field, value, onChange, error }: FieldInputProps<string>) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = value ? getMemberName(snapshot, value) : t('field.choose');

  function clearValue() {
    setIsSheetOpen(false);
    onChange(null);
  }

  return (
    <RowFrame field={field} error={error}>
      <ListRow
        aria-label={`${field.label}: ${valueText}`}
        title={field.label}
        isRequired={field.required}
        value={valueText}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isSearchable
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={field.label}
        options={isSheetOpen ? getMemberOptions(snapshot) : []}
        value={value}
        onChange={onChange}
        footer={
          value && !field.required ? (
            <Button variant="neutral" label={t('actions.clear')} onPress={clearValue} />
          ) : undefined
        }
      />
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

export const userView: FieldView<string> = {
  icon: 'person',
  isRow: true,
  Input: UserInput,
  Display: UserDisplay,
  Properties: UserProperties,
};
