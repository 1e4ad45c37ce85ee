import type { FieldDef, ProcessRecord, WorkspaceSnapshot } from '@/lib/api/generated';
import {
  buildField,
  buildFormVersion,
  buildId,
  buildProcess,
  buildRecord,
  buildSnapshot,
  buildWorkflowVersion,
} from '@/tests/factories';

export const TABLE_ID = buildId(20);
const TABLE_FORM_ID = buildId(21);
const TABLE_WORKFLOW_ID = buildId(22);

export const ASSET_FIELD: FieldDef = { key: 'asset', label: 'Asset', type: 'reference', lookupTableId: TABLE_ID };

/** The lookup table Extinguishers, and the process Inspection that refers to it. */
export function buildAssetSnapshot(overrides: Partial<WorkspaceSnapshot> = {}): WorkspaceSnapshot {
  const tableFields = [buildField({ key: 'tag', label: 'Tag' }), buildField({ key: 'room', label: 'Room' })];
  const tableWorkflow = {
    startStepId: 'listed',
    steps: [{ id: 'listed', name: 'In list', terminal: true }],
    transitions: [],
  };
  return buildSnapshot({
    processes: [
      buildProcess({ name: 'Inspection' }),
      buildProcess({
        id: TABLE_ID,
        name: 'Extinguishers',
        isLookupTable: true,
        isAvailableOffline: true,
        currentFormVersionId: TABLE_FORM_ID,
        currentWorkflowVersionId: TABLE_WORKFLOW_ID,
      }),
    ],
    formVersions: [
      buildFormVersion({ fields: [ASSET_FIELD, buildField({ key: 'notes', label: 'Notes' })] }),
      buildFormVersion({ id: TABLE_FORM_ID, processId: TABLE_ID, fields: tableFields }),
    ],
    workflowVersions: [
      buildWorkflowVersion(),
      buildWorkflowVersion({ id: TABLE_WORKFLOW_ID, processId: TABLE_ID, ...tableWorkflow }),
    ],
    ...overrides,
  });
}

export function buildAsset(overrides: Partial<ProcessRecord> = {}): ProcessRecord {
  return buildRecord({
    processId: TABLE_ID,
    formVersionId: TABLE_FORM_ID,
    workflowVersionId: TABLE_WORKFLOW_ID,
    recordNumber: 'EXT-1',
    values: { tag: 'FE-001', room: 'Kitchen' },
    status: 'listed',
    currentStepId: 'listed',
    assigneeRoleId: null,
    assigneeIds: [],
    allAssigneeIds: [],
    ...overrides,
  });
}
