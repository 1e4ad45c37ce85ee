import { useTranslation } from 'react-i18next';

import { DesignerScreen } from '@/components/designer/designer-screen';
import { RuleCard } from '@/components/notifications/rules/rule-card';
import { RuleForm } from '@/components/notifications/rules/rule-form';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { FormSubmit } from '@/components/ui/inputs/form-submit';
import { Sheet } from '@/components/ui/sheets/sheet';
import { Text } from '@/components/ui/text';
import { useNotificationRules } from '@/hooks/notifications/use-notification-rules';
import { useSheetDraft } from '@/hooks/ui/sheets/use-sheet-draft';
import type { NotificationRule, Process } from '@/lib/api/generated';
import { createRuleDraft, validateRule } from '@/lib/notifications/rules';
import { createId } from '@/lib/platform/ids';

export function NotificationsTab({ process }: { process: Process }) {
  const { t } = useTranslation('notifications');
  const { query, saveRule, setRuleEnabled, deleteRule } = useNotificationRules(process);
  const editor = useSheetDraft({
    saveDraft: saveRule,
    isValid: (rule) => Object.keys(validateRule(rule)).length === 0,
  });
  const savedRule = query.data?.rules.find(({ id }) => id === editor.draft?.id);

  function addRule() {
    editor.openDraft(createRuleDraft(createId(), process.id));
  }

  function closeAndDeleteRule(rule: NotificationRule) {
    editor.closeDraft();
    deleteRule(rule);
  }

  return (
    <DesignerScreen
      process={process}
      actions={<Button size="pill" icon="add" label={t('rules.add')} isDisabled={!query.data} onPress={addRule} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query}>
        {({ rules, steps }) =>
          rules.length === 0 ? (
            <EmptyState
              icon="notifications-off"
              title={t('rules.emptyTitle')}
              message={t('rules.emptyMessage')}
              action={{ label: t('rules.addFirst'), variant: 'tinted', onPress: addRule }}
            />
          ) : (
            <>
              {rules.map((rule) => (
                <RuleCard
                  key={rule.id}
                  rule={rule}
                  steps={steps}
                  onEdit={() => editor.openDraft(rule)}
                  onEnabledChange={(isEnabled) => setRuleEnabled(rule, isEnabled)}
                />
              ))}
              <Text variant="meta" tone="muted" className="px-3.5">
                {t('rules.note')}
              </Text>
            </>
          )
        }
      </QueryContent>

      <Sheet
        isOpen={editor.draft !== null}
        onClose={editor.requestClose}
        title={t(savedRule ? 'rules.editTitle' : 'rules.newTitle')}
        footer={<FormSubmit form={editor} label={t('rules.save')} />}
      >
        {editor.draft && (
          <RuleForm
            rule={editor.draft}
            steps={query.data?.steps ?? []}
            isSubmitted={editor.isSubmitted}
            onChange={editor.changeDraft}
          />
        )}
        {savedRule && (
          <Button
            variant="danger"
            size="compact"
            label={t('rules.delete')}
            onPress={() => closeAndDeleteRule(savedRule)}
          />
        )}
      </Sheet>
    </DesignerScreen>
  );
}
