import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TriggerIcon } from '@/components/notifications/trigger-icon';
import { Card } from '@/components/ui/card';
import { Banner } from '@/components/ui/feedback/banner';
import { Switch } from '@/components/ui/inputs/switch';
import { ListRow } from '@/components/ui/lists/list-row';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { usePlaceholders } from '@/hooks/notifications/use-placeholders';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import type { NotificationRule, Step } from '@/lib/api/generated';
import { describeRecipients, describeTrigger } from '@/lib/notifications/rules';
import { splitTemplate } from '@/lib/notifications/templates';

type RuleCardProps = {
  rule: NotificationRule;
  steps: Step[];
  onEdit: () => void;
  onEnabledChange: (isEnabled: boolean) => void;
};

export function RuleCard({ rule, steps, onEdit, onEnabledChange }: RuleCardProps) {
  const { t } = useTranslation('notifications');
  const snapshot = useSnapshot();
  const placeholders = usePlaceholders(rule, steps);
  const title = describeTrigger(rule, steps);
  const isStepDeleted = rule.stepId !== null && !steps.some(({ id }) => id === rule.stepId);

  return (
    <Card className="p-0 pt-1">
      <ListRow
        leading={<TriggerIcon trigger={rule.trigger} action={rule.action} />}
        title={title}
        subtitle={describeRecipients(rule, snapshot)}
        accessory={<Switch label={title} value={rule.enabled} onChange={onEnabledChange} />}
        onPress={onEdit}
      />
      <View className="gap-2 px-3.5 pb-3.5">
        <Pressable onPress={onEdit} className="min-h-11 justify-center rounded-field bg-inset px-3 py-2.5">
          <Text variant="secondary" tone={rule.enabled ? 'foreground' : 'muted'} numberOfLines={3}>
            {splitTemplate(rule.template).map(({ text, isPlaceholder }, index) =>
              isPlaceholder ? (
                <Text
                  key={index}
                  variant="secondary"
                  tone={rule.enabled ? 'accent' : 'muted'}
                  className={rule.enabled ? 'rounded bg-accent-tint font-medium' : 'rounded bg-fill/10 font-medium'}
                >
                  {`\u00a0${placeholders.get(text)?.label ?? t('placeholders.unknown')}\u00a0`}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        </Pressable>
        {isStepDeleted && <Banner tone="warning" message={t('rules.stepDeleted')} onPress={onEdit} />}
      </View>
    </Card>
  );
}
