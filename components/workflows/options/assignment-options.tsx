import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { SelectField } from '@/components/ui/inputs/pickers/select-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import { useEditorContext } from '@/components/workflows/editor-context';
import type { StepOptionProps } from '@/components/workflows/options/option-props';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { FIELD_HANDLERS } from '@/lib/fields/field-types';
import { buildSelectOption } from '@/lib/ui/select-options';
import type { StepOptions } from '@/lib/workflows/step-form';

type Assignee = Pick<StepOptions, 'assigneeType' | 'assigneeFieldKey'>;

function getAssigneeKey({ assigneeType, assigneeFieldKey }: Assignee): string {
  return `${assigneeType}:${assigneeFieldKey ?? ''}`;
}

export function AssignmentOptions({ options, onChange, roleId }: StepOptionProps & { roleId: string | null }) {
  const { t } = useTranslation('approvals', { keyPrefix: 'step' });
  const { roles } = useSnapshot();
  const userFields = useEditorContext().fields.filter(({ type }) => FIELD_HANDLERS[type].isAssignable);
  const assignees: (Assignee & { field?: string })[] = [
    ...(['role', 'manager', 'submitter'] as const).map((assigneeType) => ({ assigneeType, assigneeFieldKey: null })),
    ...userFields.map(({ key, label }) => ({
      assigneeType: 'userField' as const,
      assigneeFieldKey: key,
      field: label,
    })),
  ];

  function selectAssignee(key: string) {
    const { assigneeType, assigneeFieldKey } = assignees.find((other) => getAssigneeKey(other) === key) ?? options;
    onChange({
      assigneeType,
      assigneeFieldKey,
      parallelRoleIds: assigneeType === 'role' ? options.parallelRoleIds : [],
      preventSelfApproval: assigneeType !== 'submitter' && options.preventSelfApproval,
    });
  }

  return (
    <>
      <SelectField
        label={t('assignee')}
        help={options.assigneeType === 'role' ? undefined : t('fallbackHelp')}
        options={assignees.map((assignee) => ({
          value: getAssigneeKey(assignee),
          label: t(`assigneeTypes.${assignee.assigneeType}`, { field: assignee.field }),
        }))}
        value={getAssigneeKey(options)}
        onChange={selectAssignee}
      />
      {options.assigneeType === 'role' && (
        <FieldFrame label={t('parallel')} help={t('parallelHelp')}>
          <ChipRow isWrapping>
            {roles
              .filter(({ id }) => id !== roleId)
              .map(({ id, name }) => (
                <Chip
                  key={id}
                  role="checkbox"
                  label={name}
                  isSelected={options.parallelRoleIds.includes(id)}
                  onPress={() => onChange({ parallelRoleIds: xor(options.parallelRoleIds, [id]) })}
                />
              ))}
          </ChipRow>
        </FieldFrame>
      )}
      {options.assigneeType !== 'submitter' && (
        <ListGroup>
          <SwitchRow
            title={t('preventSelfApproval')}
            subtitle={t('preventSelfApprovalHelp')}
            value={options.preventSelfApproval}
            onChange={(preventSelfApproval) => onChange({ preventSelfApproval })}
          />
        </ListGroup>
      )}
      <SelectField
        label={t('escalation')}
        placeholder={t('noEscalation')}
        options={roles.map(buildSelectOption)}
        value={options.escalationRoleId}
        onChange={(escalationRoleId) => onChange({ escalationRoleId })}
        onClear={() => onChange({ escalationRoleId: null })}
      />
    </>
  );
}
