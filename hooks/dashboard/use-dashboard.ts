import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getDashboard, previewWidget, type WidgetResult } from '@/lib/api/generated';
import type { WidgetDraft } from '@/lib/dashboard/widget-drafts';
import { fetchAndCacheRecords } from '@/stores/record-store';

/** Records become overdue without an event from the server. */
const REFETCH_INTERVAL_MS = 60_000;

/** The records are in the record store. */
export type ComputedWidget = Omit<WidgetResult, 'records'> & { widget: WidgetDraft; recordIds: string[] };

function buildComputedWidget(widget: WidgetDraft, { records, ...result }: WidgetResult): ComputedWidget {
  return { ...result, widget, recordIds: records.map((record) => record.id) };
}

export function getDashboardKey(workspaceId: string) {
  return ['dashboard', workspaceId, 'widgets'];
}

export function useDashboard() {
  const workspaceId = useSnapshot().workspace.id;
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: getDashboardKey(workspaceId),
    async queryFn({ signal }) {
      const { data: items } = await fetchAndCacheRecords(
        () => getDashboard({ query: { workspaceId }, signal }),
        (response) => response.data.flatMap(({ result }) => result.records),
      );
      return items.map(({ widget, result }) => buildComputedWidget(widget, result));
    },
    // The tab stays mounted, and would otherwise be recomputed after every sync.
    enabled: (query) => isFocused || query.state.data === undefined,
    refetchInterval: REFETCH_INTERVAL_MS,
    gcTime: Infinity,
    meta: { persist: true },
  });
}

export function useWidgetPreview(draft: WidgetDraft) {
  const widget = { ...draft, title: null };

  return useQuery({
    queryKey: ['dashboard', widget.workspaceId, 'preview', widget],
    async queryFn({ signal }) {
      const { data: result } = await fetchAndCacheRecords(
        () => previewWidget({ body: widget, signal }),
        (response) => response.data.records,
      );
      return buildComputedWidget(widget, result);
    },
    placeholderData: keepPreviousData,
  });
}
