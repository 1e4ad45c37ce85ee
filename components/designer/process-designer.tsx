import { useRouter } from 'expo-router';
import { useRef, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DesignerContext, type DesignerTabName } from '@/components/designer/designer-context';
import type { FormDesignerHandle } from '@/components/designer/form-designer';
import { FormTab } from '@/components/designer/form-tab';
import { NotificationsTab } from '@/components/notifications/rules/notifications-tab';
import { ForbiddenScreen } from '@/components/ui/feedback/forbidden-screen';
import { DeferredContent } from '@/components/ui/layout/deferred-content';
import { WorkflowTab } from '@/components/workflows/workflow-tab';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { getProcessAccess } from '@/lib/access/process-access';
import type { Process } from '@/lib/api/generated';
import { findProcess } from '@/lib/snapshots/lookups';

/** The tabs after Form. */
const TABS: { name: DesignerTabName; Component: ComponentType<{ process: Process }> }[] = [
  { name: 'workflow', Component: WorkflowTab },
  { name: 'notifications', Component: NotificationsTab },
];

const TAB_NAMES: DesignerTabName[] = ['form', ...TABS.map((tab) => tab.name)];

export function ProcessDesigner({ processId, tab }: { processId: string; tab: string | undefined }) {
  const { t } = useTranslation();
  const router = useRouter();
  const snapshot = useSnapshot();
  const formRef = useRef<FormDesignerHandle>(null);
  const [hasUnsavedForm, setHasUnsavedForm] = useState(false);

  const process = findProcess(snapshot, processId);
  const tabNames: DesignerTabName[] = process?.isLookupTable ? ['form'] : TAB_NAMES;

  // A visited tab stays mounted, so that it keeps its unsaved changes.
  const activeTabName = tabNames.find((name) => name === tab) ?? 'form';
  const [visitedTabNames, setVisitedTabNames] = useState([activeTabName]);
  if (!visitedTabNames.includes(activeTabName)) setVisitedTabNames([...visitedTabNames, activeTabName]);

  if (!process || !getProcessAccess(snapshot, processId).admin) {
    return <ForbiddenScreen back={{ label: t('tabs.processes'), fallbackHref: '/processes' }} />;
  }

  function selectTab(tabName: DesignerTabName) {
    router.setParams({ tab: tabName });
  }

  async function saveForm(): Promise<boolean> {
    if (!hasUnsavedForm || (await formRef.current?.saveDraft())) return true;
    selectTab('form');
    return false;
  }

  return visitedTabNames.map((tabName) => {
    const Component = TABS.find(({ name }) => name === tabName)?.Component;
    return (
      <View key={tabName} style={{ flex: 1, display: tabName === activeTabName ? 'flex' : 'none' }}>
        <DeferredContent isDeferred={tabName !== activeTabName}>
          <DesignerContext value={{ tabNames, tabName, selectTab, hasUnsavedForm, saveForm }}>
            {Component ? (
              <Component process={process} />
            ) : (
              <FormTab ref={formRef} process={process} onUnsavedChange={setHasUnsavedForm} />
            )}
          </DesignerContext>
        </DeferredContent>
      </View>
    );
  });
}
