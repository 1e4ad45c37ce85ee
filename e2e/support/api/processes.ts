import { randomUUID } from 'node:crypto';

import * as api from '@/lib/api/generated';

import { findOrCreateRole, type TestWorkspace } from './workspaces';

export type TestProcess = { id: string; name: string; formVersionId: string; workspace: TestWorkspace };
type WorkflowDefinition = { steps: api.Step[]; transitions: api.Transition[] };
type ProcessOptions = { name?: string; fields?: api.FieldDef[]; workflow?: WorkflowDefinition };

export const EXPENSE_FIELDS: api.FieldDef[] = [
  { key: 'title', label: 'What was it for?', type: 'text', required: true },
  { key: 'amount', label: 'Amount', type: 'number', required: true, decimalCount: 2 },
  { key: 'type', label: 'Type', type: 'choice', options: ['Travel', 'Meals', 'Supplies'] },
];

/** Manager approves; above 500, Director approves too. */
export async function buildExpenseWorkflow(workspace: TestWorkspace): Promise<WorkflowDefinition> {
  const managerRoleId = await findOrCreateRole(workspace, 'Manager');
  const directorRoleId = await findOrCreateRole(workspace, 'Director');
  return {
    steps: [
      { id: 'manager', name: 'Manager', assigneeRoleId: managerRoleId, actions: ['approve', 'reject'], dueHours: 24 },
      {
        id: 'director',
        name: 'Director',
        assigneeRoleId: directorRoleId,
        actions: ['approve', 'reject'],
        dueHours: 48,
      },
      { id: 'paid', name: 'Paid', terminal: true },
      { id: 'declined', name: 'Declined', terminal: true },
    ],
    transitions: [
      { fromStepId: 'manager', action: 'approve', toStepId: 'director', condition: 'amount > 500' },
      { fromStepId: 'manager', action: 'approve', toStepId: 'paid' },
      { fromStepId: 'manager', action: 'reject', toStepId: 'declined' },
      { fromStepId: 'director', action: 'approve', toStepId: 'paid' },
      { fromStepId: 'director', action: 'reject', toStepId: 'declined' },
    ],
  };
}

/** One step without conditions, which suits any form. */
export async function buildReviewWorkflow(workspace: TestWorkspace): Promise<WorkflowDefinition> {
  const assigneeRoleId = await findOrCreateRole(workspace, 'Builder');
  return {
    steps: [
      { id: 'review', name: 'Review', assigneeRoleId, actions: ['approve'] },
      { id: 'approved', name: 'Approved', terminal: true },
    ],
    transitions: [{ fromStepId: 'review', action: 'approve', toStepId: 'approved' }],
  };
}

/** Creates "Expense claim" unless `options` say otherwise. The workflow starts at its first step. */
export async function createDraftProcess(workspace: TestWorkspace, options: ProcessOptions = {}): Promise<TestProcess> {
  const { name = 'Expense claim', fields = EXPENSE_FIELDS } = options;
  const workflow = options.workflow ?? (await buildExpenseWorkflow(workspace));
  const request = { client: workspace.owner.client, path: { processId: randomUUID() } };

  await api.saveProcess({ ...request, body: { workspaceId: workspace.id, name } });
  const { data: formVersion } = await api.saveForm({ ...request, body: { baseVersion: 0, fields } });
  const { data: draft } = await api.getWorkflow(request);
  await api.saveWorkflow({
    ...request,
    body: { ...workflow, baseRevision: draft.revision, startStepId: workflow.steps[0].id },
  });
  return { id: request.path.processId, name, formVersionId: formVersion.id, workspace };
}

/** Publishes with the default permissions: Participant submits, and each step's role acts. */
export async function createProcess(workspace: TestWorkspace, options: ProcessOptions = {}) {
  const process = await createDraftProcess(workspace, options);
  await api.publishWorkflow({ client: workspace.owner.client, path: { processId: process.id }, body: {} });
  return process;
}

export async function setPermission(process: TestProcess, permission: Omit<api.SavePermission, 'processId'>) {
  await api.savePermission({ client: process.workspace.owner.client, body: { ...permission, processId: process.id } });
}
