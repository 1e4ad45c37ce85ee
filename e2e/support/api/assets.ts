import { randomUUID } from 'node:crypto';

import * as api from '@/lib/api/generated';

import { createProcess, type TestProcess } from './processes';
import { findOrCreateRole, type TestWorkspace } from './workspaces';

export const TABLE_NAME = 'Fire extinguishers';
const LOCATIONS = ['Main stairs', 'Kitchen', 'Lift lobby', 'Server room', 'East corridor'];
const AGENTS = ['Foam', 'CO2', 'Powder'];

export function buildAssetValues(index: number) {
  return {
    tag: `FE-${String(index + 1).padStart(3, '0')}`,
    location: `${LOCATIONS[index % LOCATIONS.length]}, floor ${Math.floor(index / LOCATIONS.length) + 1}`,
    agent: AGENTS[index % AGENTS.length],
  };
}

export async function createAssetTable(workspace: TestWorkspace): Promise<TestProcess> {
  const request = { client: workspace.owner.client, path: { processId: randomUUID() } };
  const fields: api.FieldDef[] = [
    { key: 'tag', label: 'Tag', type: 'text' },
    { key: 'location', label: 'Location', type: 'text' },
    { key: 'agent', label: 'Type', type: 'choice', options: AGENTS },
  ];
  await api.saveProcess({
    ...request,
    body: { workspaceId: workspace.id, name: TABLE_NAME, color: 'red', isLookupTable: true },
  });
  const { data: formVersion } = await api.saveForm({ ...request, body: { baseVersion: 0, fields } });
  await api.publishWorkflow({ ...request, body: {} });
  return { id: request.path.processId, name: TABLE_NAME, formVersionId: formVersion.id, workspace };
}

/** A Participant approves or rejects an inspection, and a rejection creates a repair for a Technician. */
export async function createInspectionProcesses(workspace: TestWorkspace, lookupTableId: string) {
  const fields: api.FieldDef[] = [
    { key: 'asset', label: 'Extinguisher', type: 'reference', required: true, lookupTableId },
    { key: 'fault', label: 'What is wrong?', type: 'text' },
  ];
  const technicianRoleId = await findOrCreateRole(workspace, 'Technician');
  const participantRoleId = await findOrCreateRole(workspace, 'Participant');
  const repairs = await createProcess(workspace, {
    name: 'Repair',
    fields,
    workflow: {
      steps: [
        { id: 'workshop', name: 'Workshop', assigneeRoleId: technicianRoleId, actions: ['complete'], dueHours: 48 },
        { id: 'repaired', name: 'Repaired', terminal: true },
      ],
      transitions: [{ fromStepId: 'workshop', action: 'complete', toStepId: 'repaired' }],
    },
  });
  const linkedRecord = {
    processId: repairs.id,
    fieldCopies: fields.map(({ key }) => ({ sourceKey: key, targetKey: key })),
  };
  const inspections = await createProcess(workspace, {
    name: 'Inspection',
    fields,
    workflow: {
      steps: [
        { id: 'check', name: 'Check', assigneeRoleId: participantRoleId, actions: ['approve', 'reject'] },
        { id: 'passed', name: 'Passed', terminal: true },
        { id: 'failed', name: 'Failed', terminal: true },
      ],
      transitions: [
        { fromStepId: 'check', action: 'approve', toStepId: 'passed' },
        { fromStepId: 'check', action: 'reject', toStepId: 'failed', linkedRecord },
      ],
    },
  });
  return { inspections, repairs };
}
