import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getDashboardKey, type ComputedWidget } from '@/hooks/dashboard/use-dashboard';
import { useOptimisticMutation } from '@/hooks/ui/use-optimistic-mutation';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import * as api from '@/lib/api/generated';
import type { WidgetDraft } from '@/lib/dashboard/widget-drafts';
import { showErrorToast, showToast } from '@/stores/toast-store';

export function useWidgetCommands() {
  const { t } = useTranslation('dashboard');
  const workspaceId = useSnapshot().workspace.id;
  const queryClient = useQueryClient();
  const queryKey = getDashboardKey(workspaceId);
  const applyChange = useOptimisticMutation<ComputedWidget[]>(queryKey);

  async function saveWidget({ id: widgetId, title, ...widget }: WidgetDraft) {
    await api.saveWidget({ path: { widgetId }, body: { ...widget, title: title?.trim() || null } });
    await queryClient.invalidateQueries({ queryKey });
  }

  function removeWidget(widget: WidgetDraft) {
    applyChange({
      updateData: (items) => items.filter((item) => item.widget.id !== widget.id),
      sendRequest: () => api.deleteWidget({ path: { widgetId: widget.id } }),
      onSuccess: () =>
        showToast({ message: t('editor.removed'), onUndo: () => void saveWidget(widget).catch(showErrorToast) }),
    });
  }

  function reorderWidgets(items: ComputedWidget[]) {
    applyChange({
      updateData: () => items.map((item, order) => ({ ...item, widget: { ...item.widget, order } })),
      sendRequest: () => api.reorderWidgets({ body: { workspaceId, widgetIds: items.map(({ widget }) => widget.id) } }),
    });
  }

  return { saveWidget, removeWidget, reorderWidgets };
}
