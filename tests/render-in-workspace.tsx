import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';
import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';

import { WorkspaceGate } from '@/components/workspaces/workspace-gate';
import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { connectApiClient, useAuthStore } from '@/stores/auth-store';
import { startSync } from '@/stores/sync/start-sync';
import { syncClient, syncNow } from '@/stores/sync/sync-client';
import { openWorkspace } from '@/stores/workspace-store';
import { buildSession, buildSnapshot } from '@/tests/factories';
import { renderRoutes } from '@/tests/render';

type RenderOptions = { server?: FakeApiServer; initialUrl?: string };

let stopSync: (() => void) | undefined;

beforeEach(() => AsyncStorage.clear());
afterEach(() => {
  cleanup();
  stopSync?.();
  syncClient.setConnected(true);
});

/** Signs the snapshot's member in, opens the workspace and syncs it with `server`. */
export async function signInToWorkspace(server: FakeApiServer) {
  const { currentMember, workspace } = server.snapshot;
  const { token, user } = buildSession();

  stopSync?.();
  connectApiClient(server.adapter);
  useAuthStore.setState({ status: 'signedIn', token, user: { ...user, id: currentMember.userId } });
  stopSync = startSync();
  await openWorkspace(workspace.id);
  await syncNow();
}

/** Like `renderRoutes`, in a workspace that has synced with `server`. */
export async function renderRoutesInWorkspace(
  routes: Record<string, () => ReactElement | null>,
  { server = new FakeApiServer({ snapshot: buildSnapshot() }), initialUrl }: RenderOptions = {},
) {
  await signInToWorkspace(server);
  const gatedRoutes = mapValues(
    routes,
    (Route) =>
      function GatedRoute() {
        return (
          <WorkspaceGate>
            <Route />
          </WorkspaceGate>
        );
      },
  );
  renderRoutes(gatedRoutes, initialUrl);
  return { server };
}

/** Renders `element` as the route `/`. */
export function renderInWorkspace(element: ReactElement, options?: RenderOptions) {
  return renderRoutesInWorkspace({ index: () => element }, options);
}
