import { randomUUID } from 'node:crypto';

import type { TestProcess } from '@/e2e/support/api/processes';
import { canActOnRecord, canDeleteRecord, getEditableFieldKeys } from '@/lib/access/record-access';
import { applyQueue } from '@/lib/records/apply-pending-changes';
import type { LocalRecord } from '@/lib/records/local-record';
import type { QueueEntry } from '@/lib/sync/queue/queue-entry';

import type { Random } from './random';
import type { SimulatedDevice } from './simulated-device';

/** Members work on the newest open records, so that their changes collide. */
const CANDIDATE_RECORD_COUNT = 20;

/** Makes random changes and decisions through the commands that the screens call. */
export class SimulatedMember {
  constructor(
    readonly device: SimulatedDevice,
    private readonly process: TestProcess,
    private readonly random: Random,
  ) {}

  async runRound(changeCount: number) {
    const { device, random } = this;
    device.setOffline(random.drawBoolean(0.35));
    for (let index = 0; index < changeCount; index += 1) await device.runTask(() => this.makeChange());
    device.clock.advanceTime(random.drawInteger(60_000));
    await device.runTask(() => device.client.scheduler.requestSync());
    for (const entry of device.getEntries().filter(({ status }) => status !== 'pending')) {
      if (random.drawBoolean(0.6)) await device.runTask(() => this.resolveEntry(entry));
    }
  }

  private getSnapshot() {
    return this.device.client.workspaces.store.getState().snapshot!;
  }

  private makeChange() {
    const { device, random } = this;
    const commands = device.client.recordCommands;
    const snapshot = this.getSnapshot();
    const records = [...applyQueue(snapshot, device.getRecordsById(), device.getEntries()).values()];
    const openRecords = records.filter(({ status, deleted }) => status === 'open' && !deleted);
    const record = random.drawItem(openRecords.slice(-CANDIDATE_RECORD_COUNT));

    if (!record || random.drawBoolean(0.2)) return this.createRecord();
    const editableKeys = getEditableFieldKeys(snapshot, record);
    if (editableKeys.length > 0 && random.drawBoolean(0.5)) return this.editRecord(record, editableKeys);
    if (canActOnRecord(snapshot, record) && random.drawBoolean(0.6)) {
      return commands.actOnRecord(record, random.drawBoolean(0.8) ? 'approve' : 'reject');
    }
    if (canDeleteRecord(snapshot, record) && random.drawBoolean(0.1)) return commands.deleteRecord(record);
    return commands.commentOnRecord(record, randomUUID());
  }

  private takePhoto() {
    const attachmentId = randomUUID();
    this.device.localAttachmentIds.add(attachmentId);
    this.device.countEvent('photo');
    return attachmentId;
  }

  private createRecord() {
    const photoValues = this.random.drawBoolean(0.1) ? { photos: [this.takePhoto()] } : {};
    return this.device.client.recordCommands.createRecord({
      recordId: randomUUID(),
      processId: this.process.id,
      formVersionId: this.process.formVersionId,
      values: { title: randomUUID(), amount: this.drawAmount(), ...photoValues },
    });
  }

  private drawAmount() {
    return this.random.drawInteger(1_000_000_000) / 1_000_000;
  }

  private editRecord(record: LocalRecord, editableKeys: string[]) {
    const values = { ...record.values };
    const scalarKeys = editableKeys.filter((key) => key !== 'photos');
    for (const key of [this.random.drawItem(scalarKeys), this.random.drawItem(scalarKeys)]) {
      values[key] = key === 'amount' ? this.drawAmount() : randomUUID();
    }
    if (this.random.drawBoolean(0.05)) values.photos = [...((values.photos as string[]) ?? []), this.takePhoto()];
    return this.device.client.recordCommands.updateRecord(record, { values, baseValues: record.values });
  }

  private resolveEntry(entry: QueueEntry) {
    const { device } = this;
    const commands = device.client.queueCommands;
    const shouldKeep = this.random.drawBoolean(entry.status === 'failed' ? 0.2 : 0.7);
    device.countEvent(`${entry.status}:${entry.conflict?.reason ?? entry.lastError?.code}`);
    if (!shouldKeep) device.discardedChangeIds.add(entry.change.id);

    if (entry.conflict?.reason === 'sameField') {
      return commands.resolveField(entry, entry.conflict.fields[0].key, shouldKeep ? 'local' : 'remote');
    }
    if (!shouldKeep) return commands.discardChanges([entry]);
    if (entry.status === 'failed') return commands.retryChange(entry);
    return commands.keepAction(entry, device.getRecordsById().get(entry.change.entityId), 'My decision');
  }
}
