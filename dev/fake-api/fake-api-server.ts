import { FakeApiError, FakeHttpServer } from '@/dev/fake-api/fake-http-server';
import { FakeRecordTable } from '@/dev/fake-api/fake-record-table';
import type {
  ChangeResult,
  FeedPage,
  PendingChange,
  ProcessRecord,
  RecordPage,
  RecordQuery,
  WorkspaceSnapshot,
} from '@/lib/api/generated';
import { createRecordPredicate } from '@/lib/records/filter-records';
import { DEFAULT_RECORD_SORT, sortRecords } from '@/lib/records/sort-records';

export { FakeApiError };

/** An in-memory API for one member of one workspace. A test adds the other routes that it needs with `addRoute`. */
export class FakeApiServer extends FakeHttpServer {
  snapshot: WorkspaceSnapshot;
  readonly records = new FakeRecordTable();
  /** A result that this returns is sent for the change, which is then not applied. */
  overrideResult: (change: PendingChange) => Omit<ChangeResult, 'changeId'> | undefined = () => undefined;

  constructor({ snapshot, records = [] }: { snapshot: WorkspaceSnapshot; records?: ProcessRecord[] }) {
    super();
    this.snapshot = snapshot;
    records.forEach((record) => this.records.saveRecord(record));

    this.addRoute('GET', '/api/workspaces/{workspaceId}/snapshot', ({ params }) => {
      if (params.workspaceId !== this.snapshot.workspace.id) throw new FakeApiError(403, 'forbidden');
      return this.snapshot;
    });
    this.addRoute('GET', '/api/records/{recordId}', ({ params }) => {
      const record = this.records.findRecord(params.recordId ?? '');
      if (!record) throw new FakeApiError(403, 'forbidden');
      return record;
    });
    this.addRoute('GET', '/api/records', ({ query }) => this.getFeedPage(query.since));
    this.addRoute<RecordQuery>('POST', '/api/records/query', ({ body }) => this.queryRecords(body));
    this.addRoute<PendingChange[]>('POST', '/api/sync', ({ body }) => this.syncChanges(body));
  }

  private getFeedPage(since: string | undefined): FeedPage {
    const { accessVersion } = this.snapshot.currentMember;
    const [sequenceNumber = 0, cursorAccessVersion = accessVersion] = since?.split(':') ?? [];
    return {
      records: this.records.listRecords(Number(sequenceNumber)),
      removedRecordIds: [],
      cursor: `${this.records.sequenceNumber}:${accessVersion}`,
      hasMore: false,
      requiresCacheReset: cursorAccessVersion !== accessVersion,
    };
  }

  private queryRecords({ filter = {}, sort = DEFAULT_RECORD_SORT, cursor, limit = 50 }: RecordQuery): RecordPage {
    const records = sortRecords(this.records.listRecords().filter(createRecordPredicate(this.snapshot, filter)), sort);
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + limit;
    return {
      records: records.slice(startIndex, endIndex),
      nextCursor: endIndex < records.length ? `${endIndex}` : null,
    };
  }

  private syncChanges(changes: PendingChange[]): ChangeResult[] {
    const blockedRecordIds = new Set<string>();
    return changes.map((change) => {
      if (blockedRecordIds.has(change.entityId)) return { changeId: change.id, status: 'blocked' };
      const result = this.overrideResult(change) ?? this.records.applyChange(this.snapshot, change);
      if (result.status === 'conflict' || result.status === 'failed') blockedRecordIds.add(change.entityId);
      return { ...result, changeId: change.id };
    });
  }
}
