import { randomUUID } from 'node:crypto';

import * as api from '@/lib/api/generated';

import type { TestAccount } from './accounts';
import type { TestProcess } from './processes';

async function sendChange({ client }: TestAccount, workspaceId: string, change: Partial<api.PendingChange>) {
  const body = [{ id: randomUUID(), entity: 'record', ...change } as api.PendingChange];
  const { data: results } = await api.syncChanges({ client, query: { workspaceId }, body });
  const [{ status, record, error }] = results;
  if (status !== 'applied') throw new Error(`Change op=${change.op} has status=${status}: ${error?.message}`);
  return record as api.ProcessRecord;
}

export function submitRecord(account: TestAccount, process: TestProcess, values: Record<string, unknown>) {
  const payload = { processId: process.id, formVersionId: process.formVersionId, values };
  return sendChange(account, process.workspace.id, { op: 'create', entityId: randomUUID(), baseRevision: 0, payload });
}

export function updateRecord(account: TestAccount, record: api.ProcessRecord, values: Record<string, unknown>) {
  const change = { op: 'update', entityId: record.id, baseRevision: record.revision } as const;
  return sendChange(account, record.workspaceId, { ...change, payload: { values, baseValues: record.values } });
}

export function actOnRecord(
  account: TestAccount,
  record: api.ProcessRecord,
  action: api.ActionPayload['action'],
  comment?: string,
) {
  const payload = { action, comment, fromStepId: record.currentStepId, stepEntryNumber: record.stepEntryNumber };
  return sendChange(account, record.workspaceId, {
    op: 'action',
    entityId: record.id,
    baseRevision: record.revision,
    payload,
  });
}

export async function fetchRecords({ client }: TestAccount, workspaceId: string) {
  const { data } = await api.queryRecords({ client, body: { workspaceId } });
  return data.records;
}
