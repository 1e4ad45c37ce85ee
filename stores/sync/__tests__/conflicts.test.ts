import { FakeApiServer } from '@/dev/fake-api/fake-api-server';
import type { ProcessRecord } from '@/lib/api/generated';
import { resolveFieldConflict } from '@/lib/sync/queue/conflict-resolution';
import { buildRecord, buildSnapshot, OTHER_USER_ID, TIMESTAMP } from '@/tests/factories';
import { startDevice } from '@/tests/sync/test-device';

const record = buildRecord({ values: { title: 'Base', amount: 800 } });

async function startOfflineDevice() {
  const device = await startDevice({ server: new FakeApiServer({ snapshot: buildSnapshot(), records: [record] }) });
  await device.goOffline();
  return device;
}

async function createFieldConflicts() {
  const device = await startOfflineDevice();
  await device.updateRecord(record, { values: { title: 'Local', amount: 820 }, baseValues: record.values });
  await device.commentOnRecord(record, 'Later comment');
  device.server.records.saveRecord({ ...record, revision: 2, values: { title: 'Remote', amount: 790 } });
  await device.goOnline();
  return device;
}

describe('a field conflict', () => {
  it('blocks the later changes of its record', async () => {
    const device = await createFieldConflicts();

    expect(device.getEntries().map(({ status }) => status)).toEqual(['conflict', 'pending']);
  });

  it('is resolved for each field', async () => {
    const device = await createFieldConflicts();

    await device.resolveField(device.getEntries()[0], 'title', 'remote');
    await device.resolveField(device.getEntries()[0], 'amount', 'local');
    await device.syncNow();

    expect(device.server.records.findRecord(record.id).values).toEqual({ title: 'Remote', amount: 820 });
  });

  it.each(['local', 'remote'] as const)('sends the merged table for the resolution %s', async (resolution) => {
    const [entry] = (await createFieldConflicts()).getEntries();
    const mergedValues = { local: [{ id: 'a', values: { cost: 1 } }], remote: [{ id: 'a', values: { cost: 2 } }] };
    const conflict = entry.conflict && {
      ...entry.conflict,
      fields: entry.conflict.fields.map((field) => ({ ...field, mergedValues })),
    };

    const resolvedEntry = resolveFieldConflict({ ...entry, conflict }, 'amount', resolution, 'next');

    expect(resolvedEntry?.change).toMatchObject({
      payload: { values: { amount: mergedValues[resolution] }, baseValues: { amount: 790 } },
    });
  });

  it('is replaced at its queue index under a new change id', async () => {
    const device = await createFieldConflicts();
    const [entry] = device.getEntries();

    await device.resolveField(entry, 'amount', 'local');

    expect(device.getEntries()[0].index).toBe(entry.index);
    expect(device.getEntries()[0].change.id).not.toBe(entry.change.id);
  });

  it("sends no edit if the server's value is kept for every field", async () => {
    const device = await createFieldConflicts();

    for (const key of ['title', 'amount']) await device.resolveField(device.getEntries()[0], key, 'remote');
    await device.syncNow();

    expect(device.server.records.findRecord(record.id).history.map(({ action }) => action)).toEqual([
      'create',
      'comment',
    ]);
  });
});

describe('keeping a conflicting action', () => {
  async function keepApprovalAfter(remoteState: Partial<ProcessRecord>) {
    const device = await startOfflineDevice();
    await device.actOnRecord(record, 'approve');
    device.server.records.saveRecord({ ...record, revision: 3, ...remoteState });
    await device.goOnline();
    await device.keepAction(device.getEntries()[0], device.getCachedRecords()[0], 'My decision');
    await device.syncNow();
    return device.server.records.findRecord(record.id).history.at(-1);
  }

  it('repeats it when the record has entered the step again', async () => {
    expect(await keepApprovalAfter({ stepEntryNumber: 3 })).toMatchObject({ action: 'approve' });
  });

  it('adds a comment when the record has left the step', async () => {
    const historyEntry = await keepApprovalAfter({ stepEntryNumber: 2, currentStepId: 'rejected', status: 'rejected' });

    expect(historyEntry).toMatchObject({ action: 'comment', comment: 'My decision' });
  });

  it.each(['valuesChanged', 'revisionLost'])('accepts only the revision of a %s conflict', async (reason) => {
    const device = await startOfflineDevice();
    const conflict = { reason, fields: [], changedBy: OTHER_USER_ID, changedAt: TIMESTAMP };
    device.server.overrideResult = () => ({ status: 'conflict', conflict, record: { ...record, revision: 2 } });
    await device.actOnRecord(record, 'approve');
    await device.goOnline();

    await device.keepAction(device.getEntries()[0], { ...record, revision: 3 }, '');

    expect(device.getEntries()[0].change.baseRevision).toBe(2);
  });
});
