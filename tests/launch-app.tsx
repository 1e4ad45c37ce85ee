import { cleanup } from '@testing-library/react-native';

import ProcessDesignerRoute from '@/app/(workspace)/processes/[processId]';
import RecordRoute from '@/app/(workspace)/records/[recordId]';
import NewRecordRoute from '@/app/(workspace)/records/new';
import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { useInterruptedForm } from '@/hooks/attachments/use-camera-recovery';
import { storage } from '@/lib/platform/storage/device-storage';
import { getDraftPrefix } from '@/lib/sync/storage-keys';
import { USER_ID, WORKSPACE_ID } from '@/tests/factories';
import { renderRoutesInWorkspace } from '@/tests/render-in-workspace';

export const OWNER = { userId: USER_ID, workspaceId: WORKSPACE_ID };

function HomeRoute() {
  useInterruptedForm();
  return null;
}

/** Ends a running app without navigation, as a kill does. */
export function launchApp(server: FakeApiServer, initialUrl: string) {
  cleanup();
  const routes = {
    index: HomeRoute,
    'records/new': NewRecordRoute,
    'records/[recordId]/index': RecordRoute,
    'processes/[processId]': ProcessDesignerRoute,
  };
  return renderRoutesInWorkspace(routes, { server, initialUrl });
}

export function listDraftKeys(): Promise<string[]> {
  return storage.listKeys(getDraftPrefix(OWNER));
}
