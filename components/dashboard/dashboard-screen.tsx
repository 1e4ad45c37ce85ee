import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DashboardSkeleton } from '@/components/dashboard/dashboard-skeleton';
import { EditScreen } from '@/components/dashboard/editor/edit-screen';
import { WidgetSheet } from '@/components/dashboard/editor/widget-sheet';
import { WidgetTypeMenu } from '@/components/dashboard/editor/widget-type-menu';
import { MemberShortcuts } from '@/components/dashboard/member-shortcuts';
import { SetupChecklist } from '@/components/dashboard/setup-checklist';
import { WidgetGrid } from '@/components/dashboard/widget-grid';
import { NewRecordButton } from '@/components/records/list/new-record-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { Screen } from '@/components/ui/layout/screen';
import { HomeHeader } from '@/components/workspaces/home-header';
import { useDashboard } from '@/hooks/dashboard/use-dashboard';
import { useWidgetCommands } from '@/hooks/dashboard/use-widget-commands';
import { useIsOnline } from '@/hooks/sync/use-is-online';
import { useSheetDraft } from '@/hooks/ui/sheets/use-sheet-draft';
import { useFormatter } from '@/hooks/ui/use-formatter';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { listStartableProcesses } from '@/lib/access/process-access';
import type { WidgetDraft } from '@/lib/dashboard/widget-drafts';
import { showToast } from '@/stores/toast-store';

type OverviewScreenProps = { query: ReturnType<typeof useDashboard>; onEdit: () => void; onAddWidget: () => void };

function OverviewScreen({ query, onEdit, onAddWidget }: OverviewScreenProps) {
  const { t } = useTranslation(['dashboard', 'common']);
  const snapshot = useSnapshot();
  const { isAdmin } = snapshot.currentMember;
  const startableProcesses = listStartableProcesses(snapshot);
  const isOnline = useIsOnline();
  const { formatShortDateTime } = useFormatter();
  const hasWidgets = Boolean(query.data?.length);
  const hasRecords = Boolean(query.data?.some(({ count }) => count > 0));
  const isOutdated = hasWidgets && (!isOnline || query.isError);

  return (
    <Screen
      headerLeading={<HomeHeader />}
      title={t('title')}
      subtitle={isOutdated ? t('lastUpdated', { time: formatShortDateTime(query.dataUpdatedAt) }) : undefined}
      titleAccessory={
        isAdmin &&
        hasWidgets && (
          <Button
            variant="plain"
            label={t('common:actions.edit')}
            isDisabled={!isOnline}
            onPress={onEdit}
            className="-my-1.5 justify-end"
          />
        )
      }
      maxWidth={query.data?.length === 0 ? 'regular' : 'wide'}
      floatingButton={
        hasWidgets &&
        startableProcesses.length > 0 && <NewRecordButton label={t('startRecord')} processes={startableProcesses} />
      }
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<DashboardSkeleton />} isAvailableOffline>
        {(items) => (
          <>
            {hasRecords && <WidgetGrid items={items} />}
            {!hasWidgets && (
              <EmptyState
                icon="dashboard"
                title={t('empty.title')}
                message={t(isAdmin ? 'empty.adminMessage' : 'empty.memberMessage')}
                className="grow-0 gap-4 pb-3 pt-4"
              />
            )}
            {isAdmin && <SetupChecklist hasWidgets={hasWidgets} onAddWidget={onAddWidget} />}
            {/* Empty widgets would push the checklist out of the viewport. */}
            {hasWidgets && !hasRecords && <WidgetGrid items={items} />}
            {!isAdmin && !hasWidgets && <MemberShortcuts />}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

export function DashboardScreen() {
  const { t } = useTranslation('dashboard');
  const { isAdmin } = useSnapshot().currentMember;
  const query = useDashboard();
  const { saveWidget } = useWidgetCommands();
  const editor = useSheetDraft({
    async saveDraft(widget: WidgetDraft) {
      await saveWidget(widget);
      showToast({ message: t('editor.saved') });
    },
  });
  const [isEditing, setIsEditing] = useState(false);
  const [isTypeMenuOpen, setIsTypeMenuOpen] = useState(false);
  const openTypeMenu = () => setIsTypeMenuOpen(true);

  return (
    <>
      {isEditing && isAdmin && query.data ? (
        <EditScreen
          items={query.data}
          onAddWidget={openTypeMenu}
          onConfigure={editor.openDraft}
          onDone={() => setIsEditing(false)}
        />
      ) : (
        <OverviewScreen query={query} onEdit={() => setIsEditing(true)} onAddWidget={openTypeMenu} />
      )}
      <WidgetTypeMenu isOpen={isTypeMenuOpen} onClose={() => setIsTypeMenuOpen(false)} onSelect={editor.openDraft} />
      <WidgetSheet editor={editor} />
    </>
  );
}
