import { countBy, keyBy, sum } from 'es-toolkit';

import type { TestAccount } from '@/e2e/support/api/accounts';
import { queryRecords, type PendingChange, type ProcessRecord } from '@/lib/api/generated';

import type { SimulatedDevice } from './simulated-device';

export const VALID_OUTCOMES = ['applied', 'conflict', 'failed', 'blocked', 'discarded'];

export async function fetchAllRecords({ client }: TestAccount, workspaceId: string, deleted = false) {
  const records: ProcessRecord[] = [];
  let cursor: string | null = null;
  do {
    const { data } = await queryRecords({ client, body: { workspaceId, filter: { deleted }, cursor, limit: 200 } });
    records.push(...data.records);
    cursor = data.nextCursor;
  } while (cursor);
  return records;
}

/** Returns what became of each queue entry that `device` ever stored, according to the server's history. */
export function getOutcomes(device: SimulatedDevice, serverRecords: ProcessRecord[]) {
  const history = serverRecords.flatMap((record) => record.history);
  const countsByChangeId = countBy(history, ({ changeId }) => changeId ?? '');
  const serverRecordsById = keyBy(serverRecords, ({ id }) => id);
  const entries = device.getEntries();

  function getOutcome(entryId: string, changes: PendingChange[]) {
    const change = changes.at(-1)!;
    const applicationCount = sum(changes.map(({ id }) => countsByChangeId[id] ?? 0));
    const entry = entries.find(({ id }) => id === entryId);

    if (applicationCount > 1) return 'appliedRepeatedly';
    if (applicationCount === 1) return !entry && countsByChangeId[change.id] ? 'applied' : 'appliedUnnoticed';
    if (entry && entry.status !== 'pending') return entry.status;
    if (entry) {
      const firstEntry = entries.find((candidate) => candidate.change.entityId === change.entityId);
      return firstEntry?.status === 'pending' ? 'neverSent' : 'blocked';
    }
    if (device.discardedChangeIds.has(change.id)) return 'discarded';
    // Deleting a deleted record succeeds without a history entry.
    return change.op === 'delete' && serverRecordsById[change.entityId]?.deleted ? 'applied' : 'lost';
  }

  return [...device.disk.changesByEntryId].map(([entryId, changes]) => ({
    changes,
    outcome: getOutcome(entryId, changes),
  }));
}

/** Returns the records of the member's sync scope, read without the change feed. */
export async function fetchExpectedRecords(device: SimulatedDevice) {
  const { workspace, currentMember } = device.client.workspaces.store.getState().snapshot!;
  const records = await fetchAllRecords(device.account, workspace.id);
  return records.filter(
    (record) => record.submitterId === currentMember.userId || record.allAssigneeIds.includes(currentMember.roleId),
  );
}
