import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';

import type { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { connectApiClient, useAuthStore } from '@/stores/auth-store';
import { startSync } from '@/stores/sync/start-sync';
import { syncClient, syncNow } from '@/stores/sync/sync-client';
import { openWorkspace } from '@/stores/workspace-store';
import { buildSession } from '@/tests/factories';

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
