import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/divider';
import { ListGroup } from '@/components/ui/lists/list-group';
import { SwitchRow } from '@/components/ui/lists/list-row';
import { ActionOptionInputs } from '@/components/workflows/options/action-options';
import { AssignmentOptions } from '@/components/workflows/options/assignment-options';
import type { StepOptionProps } from '@/components/workflows/options/option-props';
import { StepFieldOptions } from '@/components/workflows/options/step-field-options';
import type { StepFormValues } from '@/lib/workflows/step-form';

/** The settings of a non-terminal step that a simple workflow does not need. */
export function StepOptionInputs({ control }: { control: Control<StepFormValues> }) {
  const { t } = useTranslation('approvals');
  const { field } = useController({ control, name: 'options' });
  const [roleId, actions] = useWatch({ control, name: ['assigneeRoleId', 'actions'] });
  const props: StepOptionProps = {
    options: field.value,
    onChange: (changes) => field.onChange({ ...field.value, ...changes }),
  };

  return (
    <>
      <ListGroup>
        <SwitchRow
          title={t('step.automatic')}
          subtitle={t('step.automaticHelp')}
          value={props.options.automatic}
          onChange={(automatic) => props.onChange({ automatic })}
        />
      </ListGroup>
      {!props.options.automatic && (
        <>
          <AssignmentOptions roleId={roleId} {...props} />
          <Divider />
          <StepFieldOptions {...props} />
          <Divider />
          {actions.map((action) => (
            <ActionOptionInputs key={action} action={action} {...props} />
          ))}
        </>
      )}
    </>
  );
}
