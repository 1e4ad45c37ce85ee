import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleNameSheet } from '@/components/security/roles/role-name-sheet';
import type { FieldProps } from '@/components/ui/inputs/field-frame';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { buildSelectOption } from '@/lib/ui/select-options';

const NEW_ROLE_VALUE = 'new';

type RoleSelectFieldProps = FieldProps & {
  value: string | null | undefined;
  onChange: (roleId: string) => void;
  excludedRoleId?: string;
};

/** Selects one of the workspace's roles. Workspace admins can also create one without leaving the form. */
export function RoleSelectField({ onChange, excludedRoleId, ...fieldProps }: RoleSelectFieldProps) {
  const { t } = useTranslation('security');
  const { roles, currentMember } = useSnapshot();
  const [isCreating, setIsCreating] = useState(false);
  const roleOptions = roles.filter((role) => role.id !== excludedRoleId).map(buildSelectOption);
  const newRoleOption = { value: NEW_ROLE_VALUE, label: t('roles.newOption') };

  return (
    <>
      <SelectField
        options={currentMember.isAdmin ? [...roleOptions, newRoleOption] : roleOptions}
        onChange={(value) => (value === NEW_ROLE_VALUE ? setIsCreating(true) : onChange(value))}
        {...fieldProps}
      />
      <RoleNameSheet isOpen={isCreating} onClose={() => setIsCreating(false)} onSaved={onChange} />
    </>
  );
}
