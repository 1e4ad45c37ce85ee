import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import { MoreOptions } from '@/components/ui/more-options';
import { useEditorContext } from '@/components/workflows/editor-context';

const OPTION_NAMES = ['allowsReturn', 'allowsWithdrawal'] as const;

export function WorkflowOptionInputs() {
  const { t } = useTranslation('approvals');
  const { definition, workflow } = useEditorContext();
  const { options } = definition;

  return (
    <MoreOptions isInUse={OPTION_NAMES.some((name) => options?.[name])}>
      <ListGroup>
        {OPTION_NAMES.map((name) => (
          <SwitchRow
            key={name}
            title={t(`workflow.${name}`)}
            subtitle={t(`workflow.${name}Help`)}
            value={options?.[name] ?? false}
            onChange={(value) => workflow.editDefinition({ ...definition, options: { ...options, [name]: value } })}
          />
        ))}
      </ListGroup>
    </MoreOptions>
  );
}
