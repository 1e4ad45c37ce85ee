import { compact, partition } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFieldIcon } from '@/components/fields/field-views';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/lists/list-group';
import { ListRow } from '@/components/ui/lists/list-row';
import { SectionCaption } from '@/components/ui/section-caption';
import { Text } from '@/components/ui/text';
import type { Template, TemplateGallery } from '@/lib/api/generated';
import { describeAccess } from '@/lib/security/descriptions';
import { describeDueTime } from '@/lib/workflows/due-time';

/** Without `number`, it marks the terminal steps. */
function StepMarker({ number }: { number?: number }) {
  return (
    <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-foreground">
      {number === undefined ? (
        <Icon name="flag" size={15} tone="card" />
      ) : (
        <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-card">
          {number}
        </Text>
      )}
    </View>
  );
}

export function TemplateContents({
  template,
  rolesByKey,
}: Pick<TemplateGallery, 'rolesByKey'> & { template: Template }) {
  const { t } = useTranslation('processes');
  const [terminalSteps, assignedSteps] = partition(template.steps, (step) => step.terminal);

  function getFieldLabels(keys: string[]): string[] {
    return template.fields.filter((field) => keys.includes(field.key)).map((field) => field.label);
  }

  return (
    <>
      <View className="gap-2">
        <SectionCaption>{t('templates.sections.form')}</SectionCaption>
        <View className="flex-row flex-wrap gap-1.5">
          {template.fields.map((field) => (
            <View
              key={field.key}
              className="max-w-full flex-row items-center gap-1.5 rounded-field bg-inset px-2.5 py-2"
            >
              <Icon name={getFieldIcon(field.type)} size={18} tone="accent" />
              <Text variant="label" className="shrink">
                {field.label}
              </Text>
            </View>
          ))}
        </View>
      </View>

      <ListGroup caption={t('templates.sections.steps')} footnote={t('templates.editable')}>
        {assignedSteps.map((step, index) => (
          <ListRow
            key={step.id}
            leading={<StepMarker number={index + 1} />}
            title={step.name}
            subtitle={compact([
              compact([step.roleKey, ...step.parallelRoleKeys])
                .map((roleKey) => rolesByKey[roleKey]?.name)
                .join(' + '),
              step.dueHours && describeDueTime(step.dueHours),
            ]).join(' · ')}
          />
        ))}
        <ListRow leading={<StepMarker />} title={terminalSteps.map((step) => step.name).join(' / ')} />
      </ListGroup>

      <ListGroup caption={t('templates.sections.roles')}>
        {template.permissions.map((permission) => (
          <ListRow
            key={permission.roleKey}
            title={rolesByKey[permission.roleKey]?.name ?? ''}
            subtitle={describeAccess(permission, getFieldLabels(permission.hiddenFieldKeys))}
            trailing={
              rolesByKey[permission.roleKey]?.id === null && (
                <Badge tone="info" label={t('templates.newRole')} className="self-start" />
              )
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
