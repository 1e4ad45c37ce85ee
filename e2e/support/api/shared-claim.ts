import { createProcess, EXPENSE_FIELDS } from './processes';
import { submitRecord } from './records';
import { addMember, createWorkspace } from './workspaces';

/** An expense process with one claim. The owner and Tom Weber may both edit it and act on it. */
export async function createSharedClaim(fields = EXPENSE_FIELDS) {
  const workspace = await createWorkspace();
  const process = await createProcess(workspace, { fields });
  const colleague = await addMember(workspace, 'Tom Weber', 'Builder');
  const record = await submitRecord(workspace.owner, process, { title: 'Flights to Lisbon', amount: 800 });
  return { workspace, process, colleague, record };
}
