import type { FieldDef } from '@/lib/api/generated';

import { createProcess } from './processes';
import { findOrCreateRole, type TestWorkspace } from './workspaces';

const FAULT_FIELDS: FieldDef[] = [
  { key: 'fault', label: 'What is wrong?', type: 'text', required: true },
  { key: 'room', label: 'Room', type: 'text', required: true },
  { key: 'urgency', label: 'How urgent is it?', type: 'choice', options: ['Can wait', 'Today', 'Right now'] },
  { key: 'photos', label: 'Photos', type: 'photo' },
  { key: 'signature', label: 'Signature', type: 'signature' },
  { key: 'technician', label: 'Technician', type: 'user' },
];

/** "Report a fault", which the role Caretaker completes. */
export async function createFaultProcess(workspace: TestWorkspace) {
  const assigneeRoleId = await findOrCreateRole(workspace, 'Caretaker');
  return createProcess(workspace, {
    name: 'Report a fault',
    fields: FAULT_FIELDS,
    workflow: {
      steps: [
        { id: 'repair', name: 'Repair', assigneeRoleId, actions: ['complete'] },
        { id: 'fixed', name: 'Fixed', terminal: true },
      ],
      transitions: [{ fromStepId: 'repair', action: 'complete', toStepId: 'fixed' }],
    },
  });
}
