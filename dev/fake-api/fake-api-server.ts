import { FakeApiError, FakeHttpServer } from '@/dev/fake-api/fake-http-server';
import type { WorkspaceSnapshot } from '@/lib/api/generated';

export { FakeApiError };

/** An in-memory API for one member of one workspace. */
export class FakeApiServer extends FakeHttpServer {
  snapshot: WorkspaceSnapshot;

  constructor({ snapshot }: { snapshot: WorkspaceSnapshot }) {
    super();
    this.snapshot = snapshot;
    this.addRoute('GET', '/api/workspaces/{workspaceId}/snapshot', ({ params }) => {
      if (params.workspaceId !== this.snapshot.workspace.id) throw new FakeApiError(403, 'forbidden');
      return this.snapshot;
    });
  }
}
