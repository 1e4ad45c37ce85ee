import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOptimisticMutation } from '@/hooks/ui/use-optimistic-mutation';
import * as api from '@/lib/api/generated';
import { showErrorToast, showToast } from '@/stores/toast-store';

/** `steps` are those of the workflow's draft, so that a rule can be written before its step is published. */
type RuleList = { rules: api.NotificationRule[]; steps: api.Step[] };

async function fetchRuleList(processId: string): Promise<RuleList> {
  const [{ data: rules }, { data: workflow }] = await Promise.all([
    api.listNotificationRules({ query: { processId } }),
    api.getWorkflow({ path: { processId } }),
  ]);
  return { rules, steps: workflow.steps };
}

function putRule({ id: ruleId, ...body }: api.NotificationRule) {
  return api.saveNotificationRule({ path: { ruleId }, body });
}

export function useNotificationRules(process: api.Process) {
  const { t } = useTranslation('notifications');
  const queryClient = useQueryClient();
  const queryKey = ['processes', process.workspaceId, process.id, 'notificationRules'];
  const query = useQuery({ queryKey, queryFn: () => fetchRuleList(process.id) });
  const applyChange = useOptimisticMutation<RuleList>(queryKey);

  async function saveRule(rule: api.NotificationRule) {
    await putRule(rule);
    await queryClient.invalidateQueries({ queryKey });
  }

  function setRuleEnabled(rule: api.NotificationRule, enabled: boolean) {
    const changedRule = { ...rule, enabled };
    applyChange({
      updateData: (list) => ({ ...list, rules: list.rules.map((item) => (item.id === rule.id ? changedRule : item)) }),
      sendRequest: () => putRule(changedRule),
    });
  }

  function deleteRule(rule: api.NotificationRule) {
    applyChange({
      updateData: (list) => ({ ...list, rules: list.rules.filter(({ id }) => id !== rule.id) }),
      sendRequest: () => api.deleteNotificationRule({ path: { ruleId: rule.id } }),
      onSuccess: () =>
        showToast({ message: t('rules.deleted'), onUndo: () => void saveRule(rule).catch(showErrorToast) }),
    });
  }

  return { query, saveRule, setRuleEnabled, deleteRule };
}
