import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';

import { WorkspaceGate } from '@/components/workspaces/workspace-gate';
import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { buildSnapshot } from '@/tests/factories';
import { renderRoutes } from '@/tests/render';
import { signInToWorkspace } from '@/tests/sync/sign-in';

type RenderOptions = { server?: FakeApiServer; initialUrl?: string };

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
