import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UserAvatar } from '@/components/accounts/user-avatar';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/lists/list-row';
import { OptionSheet, type SheetOption } from '@/components/ui/sheets/option-sheet';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { WorkspaceSnapshot } from '@/lib/api/generated';
import { getMemberName, getRoleName } from '@/lib/snapshots/names';

export function getMemberOptions(snapshot: WorkspaceSnapshot): SheetOption[] {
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

type MemberSelectRowProps = {
  label: string;
  /** A user id. */
  value: string | null | undefined;
  /** Receives null only if the row is not required. */
  onChange: (userId: string | null) => void;
  isRequired?: boolean;
  excludedUserId?: string;
};

/** A row of a ListGroup that selects an active member. */
export function MemberSelectRow({ label, value, onChange, isRequired, excludedUserId }: MemberSelectRowProps) {
  const { t } = useTranslation();
  const snapshot = useSnapshot();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = value ? getMemberName(snapshot, value) : t('field.choose');

  function clearValue() {
    setIsSheetOpen(false);
    onChange(null);
  }

  return (
    <>
      <ListRow
        aria-label={`${label}: ${valueText}`}
        title={label}
        isRequired={isRequired}
        value={valueText}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isSearchable
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={label}
        options={isSheetOpen ? getMemberOptions(snapshot).filter((option) => option.value !== excludedUserId) : []}
        value={value}
        onChange={onChange}
        footer={
          value && !isRequired ? (
            <Button variant="neutral" label={t('actions.clear')} onPress={clearValue} />
          ) : undefined
        }
      />
    </>
  );
}
