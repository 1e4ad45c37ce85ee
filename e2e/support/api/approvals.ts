import * as api from '@/lib/api/generated';

import type { TestAccount } from './accounts';
import type { TestProcess } from './processes';
import type { TestWorkspace } from './workspaces';

export async function publishTemplate(workspace: TestWorkspace, templateId: string): Promise<TestProcess> {
  const { client } = workspace.owner;
  const { data } = await api.createProcessFromTemplate({ client, body: { workspaceId: workspace.id, templateId } });
  await api.publishWorkflow({ client, path: { processId: data.id }, body: {} });
  return { id: data.id, name: data.name, formVersionId: data.currentFormVersionId ?? '', workspace };
}

export async function setManager(
  { id: workspaceId, owner: { client } }: TestWorkspace,
  member: TestAccount,
  manager: TestAccount,
) {
  const { data: memberships } = await api.listMembers({ client, query: { workspaceId } });
  const membershipId = memberships.find(({ userId }) => userId === member.user.id)?.id ?? '';
  await api.changeMemberManager({ client, path: { membershipId }, body: { managerId: manager.user.id } });
}
