import { AxiosError, type AxiosAdapter } from 'axios';
import { delay, range } from 'es-toolkit';

import { FakeApiError, FakeApiServer } from '@/dev/fake-api/fake-api-server';
import type { ErrorCode } from '@/lib/api/errors';
import { getChangeValues } from '@/lib/sync/queue/queue-entry';
import { buildFormVersion, buildId, buildRecord, buildSnapshot, WORKSPACE_ID } from '@/tests/factories';
import { startDevice } from '@/tests/sync/test-device';

const PHOTO_ID = buildId(100);

function createPhotoServer() {
  const formVersions = [buildFormVersion({ fields: [{ key: 'photos', label: 'Photos', type: 'photo' }] })];
  return new FakeApiServer({ snapshot: buildSnapshot({ formVersions }) });
}

function createLossyAdapter(server: FakeApiServer, lostResponseCount: number): AxiosAdapter {
  return async (config) => {
    const response = await server.adapter(config);
    const isLost = config.method === 'post' && server.findRequests('POST', '/api/sync').length <= lostResponseCount;
    if (isLost) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return response;
  };
}

function buildFailure(code: ErrorCode) {
  return { status: 'failed', error: { code, message: '', details: {} } } as const;
}

describe('lost responses', () => {
  it('leave one record, one photo and one history entry after three losses', async () => {
    const server = createPhotoServer();
    const uploadAttachment = jest.fn(async () => {});
    const device = await startDevice({ server, uploadAttachment, adapter: createLossyAdapter(server, 3) });

    await device.submitValues({ photos: [PHOTO_ID] });
    while (device.getEntries().length > 0) await device.syncNow();

    expect(server.findRequests('POST', '/api/sync')).toHaveLength(4);
    expect(server.records.listRecords()).toMatchObject([{ history: [{ action: 'create' }] }]);
    expect(uploadAttachment).toHaveBeenCalledTimes(1);
  });

  it('cause no conflict between a create and the edit after it', async () => {
    const server = new FakeApiServer({ snapshot: buildSnapshot() });
    const device = await startDevice({ server, adapter: createLossyAdapter(server, 1) });
    const id = await device.submitValues({ amount: 1 });
    await delay(0);

    await device.updateRecord(buildRecord({ id, revision: 0 }), { values: { amount: 2 }, baseValues: { amount: 1 } });
    await device.syncNow();

    expect(device.getEntries()).toEqual([]);
    expect(server.records.listRecords()).toMatchObject([{ values: { amount: 2 } }]);
  });
});

describe('sending', () => {
  it('sends an edit made during a request in the next request', async () => {
    const device = await startDevice();
    device.server.delayMs = 20;
    const id = await device.submitValues({ amount: 1 });
    await delay(0);

    await device.updateRecord(buildRecord({ id, revision: 0 }), { values: { amount: 2 }, baseValues: { amount: 1 } });
    await device.syncNow();

    const bodies = device.server.findRequests('POST', '/api/sync').map(({ body }) => body);
    expect(bodies).toMatchObject([[{ op: 'create' }], [{ op: 'update' }]]);
  });

  it('keeps a refused record with its reason and applies the others', async () => {
    const device = await startDevice();
    device.server.overrideResult = (change) =>
      getChangeValues(change).title === 'B' ? buildFailure('process_archived') : undefined;
    await device.goOffline();
    for (const title of ['A', 'B', 'C']) await device.submitValues({ title });

    await device.goOnline();

    expect(device.server.records.listRecords().map(({ values }) => values.title)).toEqual(['A', 'C']);
    expect(device.getEntries()).toMatchObject([{ status: 'failed', lastError: { code: 'process_archived' } }]);
  });

  it('isolates the change for which the server rejects the whole request', async () => {
    const device = await startDevice();
    device.server.overrideResult = (change) => {
      if (getChangeValues(change).title === 'B') throw new FakeApiError(400, 'invalid_request');
      return undefined;
    };
    await device.goOffline();
    for (const title of ['A', 'B', 'C']) await device.submitValues({ title });

    await device.goOnline();

    expect(device.getEntries()).toMatchObject([{ status: 'failed', change: { payload: { values: { title: 'B' } } } }]);
  });

  it.each([
    [401, 'pending'],
    [408, 'pending'],
    [429, 'pending'],
    [503, 'pending'],
    [409, 'conflict'],
    [422, 'failed'],
  ])('maps HTTP status %d to the status %s', async (httpStatus, status) => {
    const device = await startDevice();
    device.server.forcedError = new FakeApiError(httpStatus, 'invalid_request');

    await device.submitValues({ title: 'A' });
    await device.syncNow();

    expect(device.getEntries()).toMatchObject([{ status }]);
  });

  it('splits the queue into requests of 200 changes', async () => {
    const device = await startDevice();
    await device.goOffline();
    for (const amount of range(450)) await device.submitValues({ amount });

    await device.goOnline();

    expect(device.server.findRequests('POST', '/api/sync').map(({ body }) => body.length)).toEqual([200, 200, 50]);
  });

  it('sends the queue of a workspace that is not open', async () => {
    const device = await startDevice();
    await device.goOffline();
    await device.submitValues({ title: 'A' });
    await device.selectWorkspace(null);

    await device.goOnline();

    expect(device.server.findRequests('POST', '/api/sync')).toMatchObject([{ query: { workspaceId: WORKSPACE_ID } }]);
  });

  it('queues one action for a double press', async () => {
    const device = await startDevice();
    const record = buildRecord();
    await device.goOffline();

    await Promise.all([device.actOnRecord(record, 'approve'), device.actOnRecord(record, 'approve')]);

    expect(device.getEntries()).toHaveLength(1);
  });

  it('retries after 5 s, 30 s, 2 min and then every 10 min', async () => {
    const device = await startDevice();
    await device.goOffline();
    await device.submitValues({ title: 'A' });

    const delaysMs = [];
    while (delaysMs.length < 5) {
      delaysMs.push(device.scheduler.store.getState().nextRetryAt - device.clock.getTime());
      device.clock.advanceTime(delaysMs.at(-1));
      await delay(0);
    }

    expect(delaysMs).toEqual([5_000, 30_000, 120_000, 600_000, 600_000]);
  });
});

describe('a forbidden change', () => {
  const record = buildRecord();

  async function sendForbiddenAction(resultRecord?: typeof record) {
    const device = await startDevice({ server: new FakeApiServer({ snapshot: buildSnapshot(), records: [record] }) });
    device.server.overrideResult = () => ({ ...buildFailure('forbidden'), record: resultRecord });
    await device.actOnRecord(record, 'approve');
    await device.syncNow();
    return device;
  }

  it('leaves a record that the member may still read in the cache', async () => {
    expect((await sendForbiddenAction(record)).getCachedRecords()).toEqual([record]);
  });

  it('evicts a record that the server does not return', async () => {
    expect((await sendForbiddenAction()).getCachedRecords()).toEqual([]);
  });
});

describe('attachments', () => {
  it('are deleted from the device once their change is applied', async () => {
    const deleteLocalAttachment = jest.fn(async () => {});
    const device = await startDevice({ server: createPhotoServer(), deleteLocalAttachment });

    await device.submitValues({ photos: [PHOTO_ID] });
    await device.syncNow();

    expect(deleteLocalAttachment.mock.calls).toEqual([[PHOTO_ID]]);
  });

  it('stay on the device when their change is refused', async () => {
    const deleteLocalAttachment = jest.fn(async () => {});
    const device = await startDevice({ server: createPhotoServer(), deleteLocalAttachment });
    device.server.overrideResult = () => buildFailure('forbidden');

    await device.submitValues({ photos: [PHOTO_ID] });
    await device.syncNow();

    expect(deleteLocalAttachment).not.toHaveBeenCalled();
  });

  it('are uploaded once more when the server reports them missing', async () => {
    const uploadAttachment = jest.fn(async () => {});
    const device = await startDevice({ server: createPhotoServer(), uploadAttachment });
    device.server.overrideResult = () => buildFailure('attachment_missing');

    await device.submitValues({ photos: [PHOTO_ID] });
    await device.syncNow();

    expect(uploadAttachment).toHaveBeenCalledTimes(2);
  });

  it('do not hold back other records while their upload fails', async () => {
    const uploadAttachment = () => Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT));
    const device = await startDevice({ server: createPhotoServer(), uploadAttachment });

    await device.submitValues({ photos: [PHOTO_ID] });
    const id = await device.submitValues({});
    await device.syncNow();

    expect(device.server.records.listRecords()).toMatchObject([{ id }]);
  });
});

describe('an upload that fails with a 5xx', () => {
  async function startDeviceWithFailingUpload() {
    const uploadAttachment = async (_workspaceId: string, attachmentId: string) => {
      if (attachmentId === PHOTO_ID) throw Object.assign(new AxiosError('status=500'), { response: { status: 500 } });
    };
    const device = await startDevice({ server: createPhotoServer(), uploadAttachment });
    await device.submitValues({ photos: [PHOTO_ID] });
    return device;
  }

  it("does not hold back another record's photo", async () => {
    const device = await startDeviceWithFailingUpload();

    const id = await device.submitValues({ photos: [buildId(101)] });
    await device.syncNow();

    expect(device.server.records.listRecords()).toMatchObject([{ id }]);
  });

  it('schedules a retry', async () => {
    const device = await startDeviceWithFailingUpload();

    await device.syncNow();

    expect(device.scheduler.store.getState().nextRetryAt).toBe(device.clock.getTime() + 5_000);
  });
});
