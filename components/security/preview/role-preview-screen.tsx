import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPreview } from '@/components/security/preview/form-preview';
import { RecordPreview } from '@/components/security/preview/record-preview';
import { Banner } from '@/components/ui/feedback/banner';
import { QueryContent } from '@/components/ui/feedback/query-content';
import { SegmentedControl } from '@/components/ui/inputs/segmented-control';
import { Screen } from '@/components/ui/layout/screen';
import { useRolePreview } from '@/hooks/security/use-security-queries';
import { useSnapshot } from '@/hooks/workspaces/use-snapshot';
import { findProcess } from '@/lib/snapshots/lookups';
import { getRoleName } from '@/lib/snapshots/names';

const TABS = ['form', 'record'] as const;

export function RolePreviewScreen({ roleId, processId }: { roleId: string; processId: string }) {
  const { t } = useTranslation('security');
  const snapshot = useSnapshot();
  const previewQuery = useRolePreview(roleId, processId);
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>();
  const tab = selectedTab ?? (previewQuery.data?.access.create ? 'form' : 'record');
  const roleName = getRoleName(snapshot, roleId);
  const TabContent = tab === 'form' ? FormPreview : RecordPreview;

  return (
    <Screen
      back={{ label: roleName, fallbackHref: `/security/roles/${roleId}` }}
      title={findProcess(snapshot, processId)?.name}
      onRefresh={previewQuery.refetch}
    >
      <QueryContent query={previewQuery}>
        {(preview) => (
          <>
            <Banner icon="visibility" message={t('preview.banner', { role: roleName })} />
            <SegmentedControl
              role="tab"
              label={t('preview.open')}
              options={TABS.map((value) => ({ value, label: t(`preview.${value}`) }))}
              value={tab}
              onChange={setSelectedTab}
            />
            <TabContent preview={preview} roleName={roleName} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
