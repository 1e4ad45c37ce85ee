import { expect, test } from '@playwright/test';
import { countBy, keyBy, sumBy } from 'es-toolkit';

import { createAccount } from '@/e2e/support/api/accounts';
import { createProcess, setPermission } from '@/e2e/support/api/processes';
import { addMember, createWorkspace } from '@/e2e/support/api/workspaces';
import type { FieldDef } from '@/lib/api/generated';

import { fetchAllRecords, fetchExpectedRecords, getOutcomes, VALID_OUTCOMES } from './outcomes';
import { Random } from './random';
import { SimulatedDevice } from './simulated-device';
import { SimulatedMember } from './simulated-member';

const SEED = process.env.SIMULATION_SEED ?? '1';
const CHANGES_PER_ROUND = 5;

const FIELDS: FieldDef[] = [
  { key: 'title', label: 'Title', type: 'text', required: true },
  { key: 'amount', label: 'Amount', type: 'number', required: true },
  { key: 'private_note', label: 'Note', type: 'text' },
  { key: 'photos', label: 'Photos', type: 'photo', multiple: true },
];

/** Five devices: a participant's, a director's (to whom the note is hidden), one manager's and another manager's two. */
async function setUpTeam(baseURL: string | undefined, countEvent: (name: string) => void) {
  const workspace = await createWorkspace('Simulation', await createAccount('Owner', baseURL));
  const process = await createProcess(workspace, { fields: FIELDS });
  const participant = await addMember(workspace, 'Participant', 'Participant');
  const director = await addMember(workspace, 'Director', 'Director');
  const manager = await addMember(workspace, 'First manager', 'Manager');
  const otherManager = await addMember(workspace, 'Second manager', 'Manager');

  const approverAccess = { create: true, read: 'all', edit: 'all', act: true } as const;
  await setPermission(process, { roleId: participant.roleId, create: true, read: 'own', edit: 'own' });
  await setPermission(process, { roleId: director.roleId, ...approverAccess, hiddenFieldKeys: ['private_note'] });
  await setPermission(process, { roleId: manager.roleId, ...approverAccess });

  const members = [participant, director, manager, otherManager, otherManager].map((account, index) => {
    const device = new SimulatedDevice(account, workspace.id, `${SEED}:${index}`, countEvent);
    return new SimulatedMember(device, process, new Random(`${SEED}:${index}:member`));
  });
  return { workspace, members, directorDevice: members[1].device };
}

async function startFaults(device: SimulatedDevice) {
  await device.startApp();
  await device.client.syncNow();
  device.network.faultProbability = 0.25;
  device.killProbability = 0.005;
}

async function stopFaults(device: SimulatedDevice) {
  device.network.faultProbability = 0;
  device.network.isOffline = false;
  device.killProbability = 0;
  await device.startApp();
  await device.client.syncNow();
  await Promise.all(device.network.deliveries);
}

for (const [tag, changeCount] of [['@short', 500] as const, ['@long', 10_000] as const]) {
  test(`${changeCount} changes survive faults and restarts on five devices`, { tag }, async ({ baseURL }) => {
    const events: string[] = [];
    const { workspace, members, directorDevice } = await setUpTeam(baseURL, (name) => events.push(name));
    const devices = members.map((member) => member.device);

    await Promise.all(devices.map(startFaults));
    while (sumBy(devices, (device) => device.disk.changesByEntryId.size) < changeCount) {
      await Promise.all(members.map((member) => member.runRound(CHANGES_PER_ROUND)));
    }
    await Promise.all(devices.map(stopFaults));

    const serverRecords = [
      ...(await fetchAllRecords(workspace.owner, workspace.id)),
      ...(await fetchAllRecords(workspace.owner, workspace.id, true)),
    ];
    const outcomes = devices.flatMap((device) => getOutcomes(device, serverRecords));
    console.log({ seed: SEED, outcomes: countBy(outcomes, ({ outcome }) => outcome), events: countBy(events, String) });

    await test.step('every change is applied once, visible, or discarded by its author', () => {
      expect(outcomes.filter(({ outcome }) => !VALID_OUTCOMES.includes(outcome))).toEqual([]);
    });

    await test.step('no photo is lost', () => {
      expect(events).not.toContain('failed:attachment_missing');
    });

    await test.step('the stored cache of every device equals the server', async () => {
      for (const device of devices) {
        await device.client.syncNow();
        device.network.isOffline = true;
        await device.startApp();
        const expectedRecordsById = keyBy(await fetchExpectedRecords(device), ({ id }) => id);
        expect(Object.fromEntries(device.getRecordsById())).toEqual(expectedRecordsById);
      }
    });

    await test.step("the hidden field is absent from the director's storage", () => {
      expect([...directorDevice.disk.values()].filter((text) => text.includes('private_note'))).toEqual([]);
    });
  });
}
