import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationContent } from '@/components/notifications/inbox/notification-content';
import { TemplateField } from '@/components/notifications/rules/template-field';
import { Chip, ChipRow } from '@/components/ui/inputs/chip';
import { FieldFrame } from '@/components/ui/inputs/field-frame';
import { SelectRow } from '@/components/ui/inputs/pickers/select-field';
import { ListGroup } from '@/components/ui/lists/list-group';
import { usePlaceholders } from '@/hooks/notifications/use-placeholders';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { NotificationRule, Step } from '@/lib/api/generated';
import { RECORD_RECIPIENTS, toggleRecipientRole, TRIGGERS, validateRule } from '@/lib/notifications/rules';
import { renderTemplate } from '@/lib/notifications/templates';
import { buildSelectOption } from '@/lib/ui/select-options';
import { ACTIONS } from '@/lib/workflows/actions';

type RuleFieldProps = { rule: NotificationRule; onChange: (changes: Partial<NotificationRule>) => void };

function TriggerRows({ rule, onChange, steps }: RuleFieldProps & { steps: Step[] }) {
  const { t } = useTranslation(['notifications', 'records']);
  // A terminal step is entered, but has neither actions nor a due date.
  const stepOptions = steps.filter((step) => rule.trigger === 'stepEntered' || !step.terminal).map(buildSelectOption);
  if (rule.stepId && !stepOptions.some(({ value }) => value === rule.stepId)) {
    stepOptions.push({ value: rule.stepId, label: t('rules.deletedStep') });
  }

  return (
    <ListGroup>
      <SelectRow
        label={t('rules.trigger')}
        options={TRIGGERS.map((trigger) => ({ value: trigger, label: t(`triggers.${trigger}`) }))}
        value={rule.trigger}
        onChange={(trigger) => onChange({ trigger, stepId: null, action: null })}
      />
      {rule.trigger !== 'recordCreated' && (
        <SelectRow
          label={t('records:filters.step')}
          placeholder={t('rules.anyStep')}
          options={stepOptions}
          value={rule.stepId}
          onChange={(stepId) => onChange({ stepId })}
          onClear={() => onChange({ stepId: null })}
        />
      )}
      {rule.trigger === 'actionTaken' && (
        <SelectRow
          label={t('placeholders.action')}
          placeholder={t('rules.anyAction')}
          options={ACTIONS.map((action) => ({ value: action, label: t(`records:actions.${action}`) }))}
          value={rule.action}
          onChange={(action) => onChange({ action })}
          onClear={() => onChange({ action: null })}
        />
      )}
    </ListGroup>
  );
}

function RecipientField({ rule, onChange, error }: RuleFieldProps & { error: string | undefined }) {
  const { t } = useTranslation('notifications');
  const { roles } = useSnapshot();

  return (
    <FieldFrame label={t('rules.recipients')} error={error}>
      <ChipRow isWrapping>
        {RECORD_RECIPIENTS.map((recipient) => (
          <Chip
            key={recipient}
            role="checkbox"
            icon="person"
            label={t(`recipients.${recipient}`)}
            isSelected={rule.recipients.includes(recipient)}
            onPress={() => onChange({ recipients: xor(rule.recipients, [recipient]) })}
          />
        ))}
        {roles.map((role) => (
          <Chip
            key={role.id}
            role="checkbox"
            label={role.name}
            isSelected={rule.recipientRoleIds.includes(role.id)}
            onPress={() => onChange(toggleRecipientRole(rule, role.id))}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

export function RuleForm({
  steps,
  isSubmitted,
  ...fieldProps
}: RuleFieldProps & { steps: Step[]; isSubmitted: boolean }) {
  const { rule, onChange } = fieldProps;
  const { t } = useTranslation('notifications');
  const [openedAt] = useState(Date.now);
  const placeholders = usePlaceholders(rule, steps);
  const errors = isSubmitted ? validateRule(rule) : {};
  const getExample = (name: string) => placeholders.get(name)?.example ?? '';

  return (
    <>
      <TriggerRows steps={steps} {...fieldProps} />
      <RecipientField error={errors.recipients} {...fieldProps} />
      <TemplateField
        value={rule.template}
        onChange={(template) => onChange({ template })}
        placeholders={placeholders}
        error={errors.template}
      />
      <ListGroup caption={t('rules.preview')} footnote={t('rules.privacyNote')}>
        <NotificationContent
          text={renderTemplate(rule.template, getExample)}
          trigger={rule.trigger}
          action={rule.action}
          recordNumber={getExample('record.number')}
          createdAt={openedAt}
          read={false}
        />
      </ListGroup>
    </>
  );
}
