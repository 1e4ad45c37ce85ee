import type { Step, WorkspaceSnapshot } from '@/lib/api/generated';
import { buildField, buildSnapshot } from '@/tests/factories';

/** The default snapshot with a field Reference, both workflow options, and `stepOverrides` applied to Review. */
export function buildApprovalSnapshot(stepOverrides: Partial<Step> = {}): WorkspaceSnapshot {
  const snapshot = buildSnapshot();
  const [version] = snapshot.workflowVersions;
  snapshot.formVersions[0].fields.push(buildField({ key: 'reference', label: 'Reference' }));
  version.options = { allowsReturn: true, allowsWithdrawal: true };
  version.steps[0] = { ...version.steps[0], ...stepOverrides };
  return snapshot;
}
