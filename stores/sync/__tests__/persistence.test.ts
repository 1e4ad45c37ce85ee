import { delay, range } from 'es-toolkit';

import { FakeApiError, FakeApiServer } from '@/dev/fake-api/fake-api-server';
import { getQueuePrefix, getRecordPrefix } from '@/lib/sync/storage-keys';
import {
  buildFormVersion,
  buildParticipantSnapshot,
  buildRecord,
  buildSnapshot,
  OTHER_USER_ID,
  USER_ID,
  WORKSPACE_ID,
} from '@/tests/factories';
import { createMemoryStorage } from '@/tests/sync/memory-storage';
import { startDevice } from '@/tests/sync/test-device';

const record = buildRecord({ values: { title: 'ZEBRA', amount: 800 } });

function startDeviceWithRecord() {
  return startDevice({ server: new FakeApiServer({ snapshot: buildSnapshot(), records: [record] }) });
}

function hideTitle(server: FakeApiServer) {
  const formVersions = [buildFormVersion({ fields: [{ key: 'amount', label: 'Amount', type: 'number' }] })];
  server.snapshot = buildParticipantSnapshot({ read: 'all' }, { formVersions });
  server.records.saveRecord({ ...record, values: { amount: 800 } });
  server.overrideResult = () => ({ status: 'failed', error: { code: 'validation_failed', message: '', details: {} } });
}

describe('the queue', () => {
  it('sends 300 records of 30 KB after a restart', async () => {
    const { server, disk, ...device } = await startDevice();
    await device.goOffline();
    for (const amount of range(300)) await device.submitValues({ amount, title: 'x'.repeat(30_000) });

    const restartedDevice = await startDevice({ server, disk });
    expect(restartedDevice.getEntries()).toHaveLength(300);
    await restartedDevice.goOnline();

    expect(server.records.listRecords().map(({ values }) => values.amount)).toEqual(range(300));
  });

  it('rejects a change that the device cannot store', async () => {
    const beforeOperation = jest.fn(async () => {});
    const device = await startDevice({ storage: createMemoryStorage(new Map(), beforeOperation) });
    beforeOperation.mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(device.submitValues({ title: 'A' })).rejects.toThrow('SQLITE_FULL');

    expect(device.getEntries()).toEqual([]);
  });

  it('reports a stored change that it cannot parse', async () => {
    const key = `${getQueuePrefix(USER_ID)}1`;

    const device = await startDevice({ disk: new Map([[key, '{"version":2}']]) });

    expect(device.queue.store.getState().unreadableEntries).toEqual([{ key, text: '{"version":2}' }]);
  });

  it('is neither shown to nor sent by another account', async () => {
    const device = await startDevice();
    await device.goOffline();
    await device.submitValues({ title: 'A' });

    await device.closeAccount();
    await device.openAccount(OTHER_USER_ID);
    await device.goOnline();

    expect(device.getEntries()).toEqual([]);
    expect(device.server.records.listRecords()).toEqual([]);
  });

  it('is found again after a sign-out', async () => {
    const device = await startDevice();
    await device.goOffline();
    for (const title of ['A', 'B']) await device.submitValues({ title });

    await device.closeAccount();
    await device.openAccount(USER_ID);

    expect(device.getEntries()).toHaveLength(2);
  });

  it('keeps the changes of two tabs', async () => {
    const { server, disk, ...firstTab } = await startDevice();
    const secondTab = await startDevice({ server, disk });
    server.isOffline = true;

    await firstTab.submitValues({ title: 'A' });
    await secondTab.submitValues({ title: 'B' });

    expect((await startDevice({ server, disk })).getEntries()).toHaveLength(2);
  });

  it('does not let a stale tab overwrite a change that another tab replaced', async () => {
    const { server, disk, ...firstTab } = await startDevice();
    server.forcedError = new FakeApiError(422, 'validation_failed');
    await firstTab.submitValues({ title: 'Original' });
    await firstTab.syncNow();
    const secondTab = await startDevice({ server, disk });
    server.isOffline = true;
    await firstTab.replaceFailedChange(firstTab.getEntries()[0], { values: { title: 'Corrected' } });

    await secondTab.retryChange(secondTab.getEntries()[0]);

    expect(secondTab.getEntries()).toMatchObject([{ change: { payload: { values: { title: 'Corrected' } } } }]);
  });
});

describe('the cache', () => {
  it('serves the snapshot and the records after an offline restart', async () => {
    const { server, disk } = await startDeviceWithRecord();
    server.isOffline = true;

    const device = await startDevice({ server, disk });

    expect(device.workspaces.store.getState().snapshot).toEqual(server.snapshot);
    expect(device.getCachedRecords()).toEqual([record]);
  });

  it('pulls everything again if a stored record cannot be parsed', async () => {
    const { server, disk } = await startDeviceWithRecord();
    disk.set(getRecordPrefix({ userId: USER_ID, workspaceId: WORKSPACE_ID }) + record.id, '{');

    const device = await startDevice({ server, disk });

    expect(device.getCachedRecords()).toEqual([record]);
  });

  it('is cleared by a sign-out', async () => {
    const device = await startDeviceWithRecord();

    await device.closeAccount();

    expect(device.disk.size).toBe(0);
  });

  it('ignores a response that arrives after a sign-out', async () => {
    const device = await startDevice();
    device.server.records.saveRecord(record);
    device.server.delayMs = 20;
    const sync = device.scheduler.requestSync();
    await delay(0);

    await device.closeAccount();
    await sync;

    expect(device.disk.size).toBe(0);
  });

  it('loses the values of a newly hidden field', async () => {
    const device = await startDeviceWithRecord();
    hideTitle(device.server);

    await device.scheduler.requestSync();

    expect(device.getCachedRecords()).toMatchObject([{ id: record.id }]);
    expect(device.getDiskText()).not.toContain('ZEBRA');
  });

  it("keeps only the member's own input of an edit to a newly hidden field", async () => {
    const device = await startDeviceWithRecord();
    await device.goOffline();
    await device.updateRecord(record, { values: { title: 'Mine' }, baseValues: { title: 'ZEBRA' } });
    hideTitle(device.server);

    await device.goOnline();

    expect(device.getDiskText()).toContain('Mine');
    expect(device.getDiskText()).not.toContain('ZEBRA');
  });

  it('loses the base value of a newly hidden field in an edit that waits behind a failed change', async () => {
    const device = await startDeviceWithRecord();
    device.server.forcedError = new FakeApiError(422, 'validation_failed');
    await device.commentOnRecord(record, 'Refused');
    await device.syncNow();
    device.server.forcedError = null;
    await device.updateRecord(record, { values: { title: 'Mine' }, baseValues: { title: 'ZEBRA' } });
    hideTitle(device.server);

    await device.syncNow();

    expect(device.getEntries().map(({ status }) => status)).toEqual(['failed', 'pending']);
    expect(device.getDiskText()).not.toContain('ZEBRA');
  });

  it('is dropped when the member leaves the workspace', async () => {
    const device = await startDeviceWithRecord();

    await device.evictWorkspace();

    expect(device.getDiskText()).not.toMatch(/ZEBRA|Facilities/);
  });

  it('is dropped after removal from the workspace', async () => {
    const device = await startDeviceWithRecord();
    device.server.forcedError = new FakeApiError(403, 'forbidden');

    await device.syncNow();

    expect(device.getDiskText()).not.toMatch(/ZEBRA|Facilities/);
  });
});

describe('a workspace that is not open', () => {
  it('keeps its cache while the permissions are unchanged', async () => {
    const device = await startDeviceWithRecord();
    await device.selectWorkspace(null);

    await device.syncNow();

    expect(device.getDiskText()).toContain('ZEBRA');
  });

  it('loses the values of a newly hidden field', async () => {
    const device = await startDeviceWithRecord();
    await device.selectWorkspace(null);
    hideTitle(device.server);

    await device.syncNow();

    expect(device.getDiskText()).not.toContain('ZEBRA');
  });

  it("keeps only the member's own input after removal", async () => {
    const device = await startDeviceWithRecord();
    await device.goOffline();
    await device.updateRecord(record, { values: { title: 'Mine' }, baseValues: { title: 'ZEBRA' } });
    await device.selectWorkspace(null);
    device.server.forcedError = new FakeApiError(403, 'forbidden');

    await device.goOnline();

    expect(device.getDiskText()).toContain('Mine');
    expect(device.getDiskText()).not.toMatch(/ZEBRA|Facilities/);
  });
});
